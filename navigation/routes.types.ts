import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { SessionId } from "@/types/records";

export type SessionTabParamList = {
  Courts: undefined;
  Roster: undefined;
  Leaderboard: undefined;
  History: undefined;
};

type SessionParams = { sessionId: SessionId };
type LiveLinkParams = { shareCode: string };

export type RootStackParamList = {
  Home: undefined;
  NewSession: undefined;
  Session: SessionParams | (SessionParams & NavigatorScreenParams<SessionTabParamList>);
  RosterImport: SessionParams;
  Summary: SessionParams;
  Bracket: SessionParams;
  FullScreen: SessionParams;
  PlayerRecords: undefined;
  Settings: undefined;
  SignIn: undefined;
  Help: undefined;
  Spectator: LiveLinkParams;
  SpectatorTv: LiveLinkParams;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
