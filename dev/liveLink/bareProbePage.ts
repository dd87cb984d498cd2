// Runs in Chromium. It has no app code, and the emulator's owner token bypasses the rules.
import { initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  onSnapshot,
  setDoc,
} from "firebase/firestore";

import { EMULATOR_OPTIONS, EMULATOR_PORTS } from "@/dev/emulatorProject";

const firestore = getFirestore(initializeApp(EMULATOR_OPTIONS));
connectFirestoreEmulator(firestore, location.hostname, EMULATOR_PORTS.firestore, {
  mockUserToken: "owner",
});
const reference = doc(firestore, location.pathname);

const button = document.createElement("button");
const output = document.createElement("output");
button.textContent = "Write";
button.addEventListener("click", () => void setDoc(reference, { writtenAt: Date.now() }));
onSnapshot(reference, (snapshot) => {
  output.textContent = `Written at ${snapshot.get("writtenAt")}`;
});
document.body.append(button, output);
