import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues, randomUUID } from "expo-crypto";
import { encodeShareCode, SHARE_CODE_LENGTH } from "@/engine/link/shareCode";
import type { StoreDependencies } from "@/store";
import { fileStore } from "./fileStore";

export const deviceDependencies: StoreDependencies = {
  now: () => Date.now(),
  createId: randomUUID,
  createShareCode: () => encodeShareCode(getRandomValues(new Uint8Array(SHARE_CODE_LENGTH))),
  keyValueStore: AsyncStorage,
  fileStore,
};
