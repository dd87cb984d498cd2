import { useNavigation } from "@react-navigation/native";
import maxBy from "lodash/maxBy";

import { HomeShortcuts } from "@/components/home/HomeShortcuts";
import { RepeatSessionButton } from "@/components/home/RepeatSessionButton";
import { SessionList } from "@/components/home/SessionList";
import { SyncIndicator } from "@/components/sync/SyncIndicator";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Wordmark } from "@/components/ui/Wordmark";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { selectActiveSessions, selectPastSessions } from "@/slices/workspaceSelectors";

export function HomeScreen() {
  const navigation = useNavigation();
  const activeSessions = useFocusedSelector(selectActiveSessions);
  const pastSessions = useFocusedSelector(selectPastSessions);
  const sessions = [...activeSessions, ...pastSessions];
  const lastSession = maxBy(
    sessions.filter(({ playerCount }) => playerCount > 0),
    "startedAt",
  );

  const header = (
    <Header
      title={<Wordmark />}
      hasBackButton={false}
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    />
  );
  const footer = (
    <>
      {lastSession && <RepeatSessionButton previousId={lastSession.id} />}
      <Button label="New session" icon="add" onPress={() => navigation.navigate("NewSession")} />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={sessions.length === 0}>
      {sessions.length > 0 ? (
        <SessionList activeSessions={activeSessions} pastSessions={pastSessions} />
      ) : (
        <>
          <EmptyState
            icon="people-outline"
            title="No sessions yet – start one"
            hint="Add your players. Fairfour makes even teams, calls each court and gives everyone a fair turn."
          />
          <HomeShortcuts />
        </>
      )}
    </Screen>
  );
}
