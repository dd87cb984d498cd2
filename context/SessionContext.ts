import { createContext, useContext } from "react";
import type { SessionId } from "@/types/records";

export const SessionContext = createContext<SessionId | null>(null);

export function useSessionId(): SessionId {
  const sessionId = useContext(SessionContext);
  if (sessionId === null) throw new Error("useSessionId must be called inside a SessionGate");
  return sessionId;
}
