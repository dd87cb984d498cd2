import type { ReactNode } from "react";
import { PaidFeatureNotice } from "@/components/account/PaidFeatureNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { SessionContext } from "@/context/SessionContext";
import { useGoBack } from "@/hooks/useGoBack";
import { useLoadedSession } from "@/hooks/useLoadedSession";
import type { SessionId } from "@/types/records";

interface SessionGateProps {
  sessionId: SessionId;
  children: ReactNode;
}

/** Renders its children only while the session is in the store. */
export function SessionGate({ sessionId, children }: SessionGateProps) {
  const { status, retryLoad } = useLoadedSession(sessionId);
  const goBack = useGoBack();

  if (status === "loaded") return <SessionContext value={sessionId}>{children}</SessionContext>;
  return (
    <Screen header={<Header title="Session" />}>
      {status === "failed" && (
        <EmptyState
          icon="alert-circle"
          tone="red"
          title="Couldn't open this session"
          hint="Nothing has been changed or deleted."
        >
          <Button label="Retry" onPress={retryLoad} />
        </EmptyState>
      )}
      {status === "hidden" && (
        <PaidFeatureNotice
          feature="fullHistory"
          icon="albums"
          title="Older sessions are part of Pro"
          hint="This session is still saved on this device."
        />
      )}
      {status === "missing" && (
        <EmptyState
          icon="search"
          title="Session not found"
          hint="It was deleted, or it belongs to an account that isn't signed in here."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
