import { registerRootComponent } from "expo";

import { readAppConfig } from "@/lib/appConfig";
import { createFirebaseConnection } from "@/lib/firebase/connection";

import { createApp } from "./App";

const { firebase: firebaseOptions, ...urls } = readAppConfig();

registerRootComponent(
  createApp({
    ...urls,
    firebase: firebaseOptions && createFirebaseConnection(firebaseOptions),
    billing: null,
  }),
);
