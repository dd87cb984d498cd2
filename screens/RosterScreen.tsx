import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AddPlayerForm, type AddPlayerFormHandle } from "@/components/roster/AddPlayerForm";
import { EditPlayerSheet } from "@/components/roster/EditPlayerSheet";
import { PartnerLocksSheet } from "@/components/roster/PartnerLocksSheet";
import { RosterCounter } from "@/components/roster/RosterCounter";
import { RosterRowCard } from "@/components/roster/RosterRowCard";
import { RosterToolbar } from "@/components/roster/RosterToolbar";
import { SavedPlayersSheet } from "@/components/roster/SavedPlayersSheet";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { ShortcutRow } from "@/components/ui/ShortcutRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useSessionId } from "@/context/SessionContext";
import { searchPlayers } from "@/engine/roster/playerSearch";
import { getRosterRows } from "@/engine/roster/rosterRows";
import { useCommand } from "@/hooks/useCommand";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { selectPlayers } from "@/slices/workspaceSelectors";
import type { Player } from "@/types/records";

/** A shorter roster is quicker to scroll than to search. */
const MIN_SEARCHABLE_COUNT = 12;

export function RosterScreen() {
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const runCommand = useCommand();
  const lockFeature = usePaidAction("partnerLocks");
  const players = useAppSelector(selectPlayers);
  const sessionName = useSessionSelector((state) => state.session.name);
  const hasPlayStarted = useSessionSelector((state) => state.session.playStartedAt !== null);
  const sessionPlayers = useSessionSelector((state) => state.sessionPlayers);
  const partnerLocks = useSessionSelector((state) => state.partnerLocks);
  const rows = useMemo(
    () => getRosterRows({ sessionPlayers, partnerLocks }, players),
    [sessionPlayers, partnerLocks, players],
  );
  const isLongRoster = rows.length >= MIN_SEARCHABLE_COUNT;
  const formRef = useRef<AddPlayerFormHandle>(null);
  const [query, setQuery] = useState("");
  const [openSheet, setOpenSheet] = useState<"savedPlayers" | "partnerLocks" | null>(null);
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openPartnerLocks() {
    // Locks that were set before the plan expired can still be cleared.
    if (rows.some(({ partnerName }) => partnerName)) setOpenSheet("partnerLocks");
    else lockFeature.runIfAllowed(() => setOpenSheet("partnerLocks"));
  }

  function startPlay() {
    if (formRef.current?.submitPendingName() === false) return;
    Keyboard.dismiss();
    if (runCommand({ type: "startPlay" })) {
      navigation.navigate("Session", { sessionId, screen: "Courts" });
    }
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <AddPlayerForm ref={formRef} isCollapsible={hasPlayStarted || isLongRoster} />
      <ShortcutRow
        shortcuts={[
          {
            label: "Paste a list",
            icon: "clipboard-outline",
            tone: "blue",
            onPress: () => navigation.navigate("RosterImport", { sessionId }),
          },
          {
            label: "Saved players",
            icon: "bookmark-outline",
            tone: "green",
            onPress: () => setOpenSheet("savedPlayers"),
          },
          {
            label: "Partner locks",
            icon: "lock-closed-outline",
            tone: "violet",
            hasPaidMark: !lockFeature.isAllowed,
            onPress: openPartnerLocks,
          },
        ]}
      />
      {rows.length > 0 && <RosterToolbar rows={rows} />}
      {(isLongRoster || query !== "") && (
        <SearchField label="Search the roster" value={query} onChangeText={setQuery} />
      )}
    </View>
  );
  const emptyMessage = (
    <Text isMuted isCentered style={styles.emptyMessage}>
      {rows.length === 0
        ? "No players yet. Type a name or paste your sign-up list. Four players make a game."
        : "Nobody on the roster has that name."}
    </Text>
  );
  // Once play has started the list is the main job, so Done gives up the footer.
  const headerActions = (
    <>
      <RosterCounter />
      {hasPlayStarted && <Button label="Done" variant="text" isCompact onPress={startPlay} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title="Roster" subtitle={sessionName} actions={headerActions} />}
      footer={!hasPlayStarted && <Button label="Done" onPress={startPlay} />}
    >
      <CardList
        data={searchPlayers(rows, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RosterRowCard {...item} onEdit={setEditedPlayer} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyMessage}
      />
      {openSheet === "savedPlayers" && (
        <SavedPlayersSheet onEdit={setEditedPlayer} onClose={closeSheet} />
      )}
      {openSheet === "partnerLocks" && <PartnerLocksSheet rows={rows} onClose={closeSheet} />}
      {editedPlayer && (
        <EditPlayerSheet player={editedPlayer} onClose={() => setEditedPlayer(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
  emptyMessage: { padding: SPACING.xl, lineHeight: 21 },
});
