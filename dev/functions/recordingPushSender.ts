import { getFirestore } from "firebase-admin/firestore";
import type { PushSender } from "@/functions/src/push/PushSender";

export const RECORDED_PUSHES_COLLECTION = "recordedPushes";

/** Stores each push in the Firestore emulator, where a test in another process can read it. */
export const recordingPushSender: PushSender = {
  async sendPush(pushToken, message) {
    await getFirestore()
      .collection(RECORDED_PUSHES_COLLECTION)
      .add({ pushToken, ...message });
    return "sent";
  },
};
