import { useNavigation } from "@react-navigation/native";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Note } from "@/components/ui/Note";
import {
  getBracketProgress,
  getChampionIndex,
  type BracketProgress,
} from "@/engine/bracket/progress";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import type { SessionState } from "@/types/session";
import { formatCount } from "@/utils/formatCount";
import { formatTeamName, type PlayerNames } from "@/utils/playerNames";

function describeProgress(progress: BracketProgress, names: PlayerNames): string {
  const remainingCount = progress.openFixtures.length;
  if (remainingCount > 0)
    return `${formatCount(remainingCount, "bracket match", "bracket matches")} to go`;
  const championIndex = getChampionIndex(progress);
  const champion = championIndex === null ? undefined : progress.bracket.teams[championIndex];
  return champion
    ? `Champions: ${formatTeamName(names, champion.playerIds)}`
    : "The bracket is over";
}

export function BracketNote({ state }: { state: SessionState }) {
  const navigation = useNavigation();
  const names = usePlayerNames();
  const progress = getBracketProgress(state);
  if (!progress) return null;

  const openBracket = () => navigation.navigate("Bracket", { sessionId: state.session.id });
  return (
    <FontScaleLimit>
      <Note
        tone="violet"
        icon="trophy"
        message={describeProgress(progress, names)}
        action={{ label: "View bracket", onPress: openBracket }}
      />
    </FontScaleLimit>
  );
}
