import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "@/functions/src/createFunctions";
import { decodeDevProof } from "./devPurchase";
import { recordingPushSender } from "./recordingPushSender";

initializeApp();

module.exports = createFunctions({
  purchaseVerifier: { verifyProof: async (proof) => decodeDevProof(proof) },
  pushSenders: { android: recordingPushSender, ios: recordingPushSender },
  pushSecrets: [],
});
