import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import type { ConfigureServices } from "@/lib/firebase/types";

import { EMULATOR_PORTS } from "./emulatorProject";

export function createEmulatorConnector(host: string): ConfigureServices {
  return ({ auth, firestore, functions }) => {
    connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
  };
}
