import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import once from "lodash/once";
import { EMULATOR_CLIENT_ENV } from "./emulatorConfig";

/** Connects the Admin SDK's default app to the emulators. It bypasses the security rules. */
export const getEmulatorAdmin = once(() => {
  // The Admin SDK takes the project and the emulator addresses from the environment.
  Object.assign(process.env, EMULATOR_CLIENT_ENV);
  initializeApp();
  return { auth: getAuth(), firestore: getFirestore() };
});
