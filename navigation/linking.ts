import {
  getStateFromPath,
  type LinkingOptions,
  type PathConfig,
  type PathConfigMap,
} from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { RootStackParamList, SessionTabParamList } from "./routes.types";

const sessionPathConfig: PathConfig<SessionTabParamList> = {
  path: "sessions/:sessionId",
  screens: { Courts: "courts", Roster: "roster", Leaderboard: "leaderboard", History: "history" },
};

const screens: PathConfigMap<RootStackParamList> = {
  Home: "",
  NewSession: "new",
  Session: sessionPathConfig,
  RosterImport: "sessions/:sessionId/import",
  Summary: "sessions/:sessionId/summary",
  Bracket: "sessions/:sessionId/bracket",
  FullScreen: "sessions/:sessionId/tv",
  PlayerRecords: "players",
  Settings: "settings",
  SignIn: "sign-in",
  Help: "help",
  Spectator: "live/:shareCode",
  SpectatorTv: "live/:shareCode/tv",
};

export function isOrganizerRoute(route: { name: string }): boolean {
  return route.name !== "Spectator" && route.name !== "SpectatorTv";
}

export function createLinking(linkBaseUrl: string | null): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL("/"), ...(linkBaseUrl ? [linkBaseUrl] : [])],
    config: { screens },
    // Home goes under an organizer's screen. Under a live link it would load the organizer bundle.
    getStateFromPath(path) {
      const state = getStateFromPath<RootStackParamList>(path, { screens });
      return state?.routes.some(isOrganizerRoute)
        ? getStateFromPath<RootStackParamList>(path, { screens, initialRouteName: "Home" })
        : state;
    },
  };
}
