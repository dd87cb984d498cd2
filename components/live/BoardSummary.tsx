import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { LinkOfflineNote } from "@/components/share/LinkOfflineNote";
import { Note } from "@/components/ui/Note";
import { SPACING } from "@/constants/layout";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { explainUnmatchable, findUnmatchablePlayers } from "@/engine/rotation/explain";
import { getUsableCourts } from "@/engine/session/courts";
import { filterEmptyCourts, getMatchesOnCourt } from "@/engine/session/queue";
import type { Plan, SessionState } from "@/types/session";
import { getPlayerName } from "@/utils/playerNames";

import { BracketNote } from "./BracketNote";
import { CountTiles } from "./CountTiles";
import type { BoardHandlers } from "./live.types";

interface BoardSummaryProps extends Pick<BoardHandlers, "onCommands"> {
  state: SessionState;
  plan: Plan;
  waitingCount: number;
  onWaitingPress?: () => void;
}

/** The counts above the courts, and the notes that apply to the whole session. */
export function BoardSummary({
  state,
  plan,
  waitingCount,
  onWaitingPress,
  onCommands,
}: BoardSummaryProps) {
  const navigation = useNavigation();
  const names = getDisplayNames(state.sessionPlayers);
  const { id: sessionId, isLastGames } = state.session;
  const courts = getUsableCourts(state.courts, plan);
  const inPlayCount = getMatchesOnCourt(state).length;
  const openCount = filterEmptyCourts(state, courts).filter(
    ({ status }) => status === "open",
  ).length;

  return (
    <View style={styles.summary}>
      <LinkOfflineNote />
      <CountTiles
        inPlayCount={inPlayCount}
        openCount={openCount}
        waitingCount={waitingCount}
        onWaitingPress={onWaitingPress}
      />
      <BracketNote state={state} />
      {findUnmatchablePlayers(state).map((playerId) => (
        <Note
          key={playerId}
          tone="amber"
          message={explainUnmatchable(getPlayerName(names, playerId).text)}
        />
      ))}
      {isLastGames && inPlayCount > 0 && (
        <Note
          icon="flag"
          message="Last games: courts won't refill."
          action={{
            label: "Keep playing",
            onPress: () => onCommands({ type: "setLastGames", isLastGames: false }),
          }}
        />
      )}
      {isLastGames && inPlayCount === 0 && (
        <Note
          tone="green"
          message="The last games are done."
          action={{
            label: "See summary",
            onPress: () => navigation.navigate("Summary", { sessionId }),
          }}
        />
      )}
      {courts.length === 0 && (
        <Note
          tone="amber"
          message="There are no courts to play on."
          action={{ label: "Add a court", onPress: () => onCommands({ type: "addCourt" }) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
