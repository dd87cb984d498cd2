import { getErrorCode } from "@/lib/firebase/errors";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { showToast } from "@/lib/toast";
import { startRetryingTask } from "@/services/retryingTask";
import { feedbackRefused, feedbackSent, type Feedback } from "@/slices/feedbackSlice";
import type { AppStore } from "@/store";

/**
 * Sends `feedback` until the server accepts or refuses it, and returns the function that stops
 * trying. The server stores one copy per id, so a repeat is harmless.
 */
export function startFeedbackSender(
  store: AppStore,
  firebase: FirebaseConnection,
  feedback: Feedback,
): () => void {
  return startRetryingTask(async () => {
    const client = await firebase.getOrganizerClient();
    try {
      const { isPriority } = await client.callFunction("sendFeedback", feedback);
      store.dispatch(feedbackSent(feedback));
      showToast("Feedback sent", {
        type: "success",
        detail: isPriority ? "It's marked as priority. Thank you." : "Thank you.",
      });
    } catch (error) {
      if (getErrorCode(error) !== "invalid-argument") throw error;
      store.dispatch(feedbackRefused(feedback));
      showToast("Your feedback couldn't be sent", {
        type: "error",
        detail: "It's back in Help for you to check.",
      });
    }
  }).stop;
}
