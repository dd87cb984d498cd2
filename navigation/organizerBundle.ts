// Everything that a spectator never needs. On the web, this is a separate, lazily loaded bundle.
export { OrganizerHosts } from "@/components/app/OrganizerHosts";
export { SessionGate } from "@/components/storage/SessionGate";
export { BracketScreen } from "@/screens/BracketScreen";
export { FullScreenScreen } from "@/screens/FullScreenScreen";
export { HelpScreen } from "@/screens/HelpScreen";
export { HomeScreen } from "@/screens/HomeScreen";
export { NewSessionScreen } from "@/screens/NewSessionScreen";
export { PlayerRecordsScreen } from "@/screens/PlayerRecordsScreen";
export { RosterImportScreen } from "@/screens/RosterImportScreen";
export { SettingsScreen } from "@/screens/SettingsScreen";
export { SignInScreen } from "@/screens/SignInScreen";
export { SummaryScreen } from "@/screens/SummaryScreen";

export { SessionTabs } from "./SessionTabs";
