import { useEffect } from "react";
import { shallowEqual } from "react-redux";

import { useServices } from "@/context/ServicesContext";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { startAuthMonitor } from "@/services/account/authMonitor";
import { startEntitlementSync } from "@/services/billing/entitlementSync";
import { startFeedbackSender } from "@/services/feedback/feedbackSender";
import { selectIsSignInExpired, selectUser } from "@/slices/accountSlice";
import { selectFeedbackOutbox } from "@/slices/feedbackSlice";

/** Runs the background jobs for the sign-in, the plan and unsent feedback. */
export function AccountHost() {
  const store = useAppStore();
  const { firebase, billing } = useServices();
  const uid = useAppSelector((state) => selectUser(state)?.uid ?? null);
  const isSignInExpired = useAppSelector(selectIsSignInExpired);
  const authenticatedUid = isSignInExpired ? null : uid;
  const nextFeedback = useAppSelector((state) => selectFeedbackOutbox(state)[0], shallowEqual);

  useEffect(() => {
    if (firebase && uid) return startAuthMonitor(store, firebase);
  }, [store, firebase, uid]);

  useEffect(
    () => startEntitlementSync({ store, firebase, billing, uid: authenticatedUid }),
    [store, firebase, billing, authenticatedUid],
  );

  useEffect(() => {
    if (firebase && nextFeedback) return startFeedbackSender(store, firebase, nextFeedback);
  }, [store, firebase, nextFeedback]);

  return null;
}
