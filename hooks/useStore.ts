import { useDispatch, useSelector, useStore, type EqualityFn } from "react-redux";
import { useSessionId } from "@/context/SessionContext";
import { selectSession } from "@/slices/workspaceSelectors";
import type { AppDispatch, AppStore, RootState } from "@/store";
import type { SessionState } from "@/types/session";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Selects from the session of the enclosing SessionGate, which unmounts its children without one. */
export function useSessionSelector<Selected>(
  selector: (state: SessionState) => Selected,
  isEqual?: EqualityFn<Selected>,
): Selected {
  const sessionId = useSessionId();
  return useAppSelector((rootState) => {
    const state = selectSession(rootState, sessionId);
    if (!state) throw new Error(`Session ${sessionId} is not in the store`);
    return selector(state);
  }, isEqual);
}
