import { Provider } from "@parse/node-apn";
import { initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import { defineBoolean, defineSecret, defineString } from "firebase-functions/params";
import once from "lodash/once";
import { createFunctions } from "./createFunctions";
import { createApnsSender } from "./push/apnsSender";
import { createFcmSender } from "./push/fcmSender";

const apnsKey = defineSecret("APNS_KEY");
const apnsKeyId = defineString("APNS_KEY_ID", { description: "The id of the APNs .p8 key" });
const apnsTeamId = defineString("APNS_TEAM_ID", { description: "The Apple Developer team id" });
const apnsBundleId = defineString("APNS_BUNDLE_ID", { description: "The iOS app's bundle id" });
const isApnsProduction = defineBoolean("APNS_PRODUCTION", {
  description: "False for development builds, whose tokens belong to the APNs sandbox",
  default: true,
});

// Parameters have values only while a function runs, so the client is created on first use.
const getApnsClient = once(() => ({
  bundleId: apnsBundleId.value(),
  provider: new Provider({
    production: isApnsProduction.value(),
    token: { key: apnsKey.value(), keyId: apnsKeyId.value(), teamId: apnsTeamId.value() },
  }),
}));

initializeApp();

module.exports = createFunctions({
  // No store's verifier exists yet. docs/releasing.md describes how to add one.
  purchaseVerifier: null,
  pushSenders: { android: createFcmSender(getMessaging), ios: createApnsSender(getApnsClient) },
  pushSecrets: [apnsKey],
});
