import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Suspense } from "react";

import { SpectatorScreen } from "@/screens/SpectatorScreen";
import { SpectatorTvScreen } from "@/screens/SpectatorTvScreen";

import { CoveredScreenFreeze } from "./CoveredScreenFreeze";
import { getOrganizerComponent } from "./getOrganizerComponent";
import { isOrganizerRoute } from "./linking";
import type { RootStackParamList } from "./routes.types";
import { ScreenBoundary } from "./ScreenBoundary";

const Stack = createNativeStackNavigator<RootStackParamList>();

const OrganizerHosts = getOrganizerComponent("OrganizerHosts");
const SessionGate = getOrganizerComponent("SessionGate");
const HomeScreen = getOrganizerComponent("HomeScreen");
const NewSessionScreen = getOrganizerComponent("NewSessionScreen");
const SessionTabs = getOrganizerComponent("SessionTabs");
const RosterImportScreen = getOrganizerComponent("RosterImportScreen");
const SummaryScreen = getOrganizerComponent("SummaryScreen");
const BracketScreen = getOrganizerComponent("BracketScreen");
const FullScreenScreen = getOrganizerComponent("FullScreenScreen");
const PlayerRecordsScreen = getOrganizerComponent("PlayerRecordsScreen");
const SettingsScreen = getOrganizerComponent("SettingsScreen");
const SignInScreen = getOrganizerComponent("SignInScreen");
const HelpScreen = getOrganizerComponent("HelpScreen");

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <>
          {children}
          <Suspense>{state.routes.some(isOrganizerRoute) && <OrganizerHosts />}</Suspense>
        </>
      )}
      screenLayout={({ route: { params }, children }) => (
        <CoveredScreenFreeze>
          <ScreenBoundary>
            {params && "sessionId" in params ? (
              <SessionGate sessionId={params.sessionId}>{children}</SessionGate>
            ) : (
              children
            )}
          </ScreenBoundary>
        </CoveredScreenFreeze>
      )}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="NewSession" component={NewSessionScreen} />
      <Stack.Screen name="Session" component={SessionTabs} />
      <Stack.Screen name="RosterImport" component={RosterImportScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="Bracket" component={BracketScreen} />
      <Stack.Screen name="FullScreen" component={FullScreenScreen} />
      <Stack.Screen name="PlayerRecords" component={PlayerRecordsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Spectator" component={SpectatorScreen} />
      <Stack.Screen name="SpectatorTv" component={SpectatorTvScreen} />
    </Stack.Navigator>
  );
}
