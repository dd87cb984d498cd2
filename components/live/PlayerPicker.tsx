import { useState } from "react";
import { View } from "react-native";

import { PlayerSeat } from "@/components/match/PlayerSeat";
import { BatchedItems } from "@/components/ui/BatchedItems";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { searchPlayers } from "@/engine/roster/playerSearch";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import type { PlayerId } from "@/types/records";

import { getPlayerLocations } from "./playerLocations";

const MIN_SEARCHABLE_COUNT = 9;
// A sheet's content is not virtualized.
const MAX_ROW_COUNT = 30;
const ROW_BATCH_SIZE = 12;

interface PlayerPickerProps {
  playerIds: PlayerId[];
  onPick: (playerId: PlayerId) => void;
}

export function PlayerPicker({ playerIds, onPick }: PlayerPickerProps) {
  const [query, setQuery] = useState("");
  const state = useLineupState();
  const names = usePlayerNames();
  const locations = getPlayerLocations(state);
  const players = playerIds.flatMap((id) => state.sessionPlayers[id] ?? []);
  const matchingIds = searchPlayers(players, query).map(({ id }) => id);

  return (
    <>
      {playerIds.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search players" value={query} onChangeText={setQuery} />
      )}
      <View>
        <BatchedItems batchSize={ROW_BATCH_SIZE}>
          {matchingIds.slice(0, MAX_ROW_COUNT).map((playerId) => (
            <PlayerSeat
              key={playerId}
              playerId={playerId}
              names={names}
              description={locations.get(playerId)}
              trailing={
                <Text variant="detail" isMuted>
                  {locations.get(playerId)}
                </Text>
              }
              onPlayerPress={onPick}
            />
          ))}
        </BatchedItems>
      </View>
      {matchingIds.length === 0 && (
        <Text isMuted isCentered>
          Nobody by that name is available.
        </Text>
      )}
      {matchingIds.length > MAX_ROW_COUNT && (
        <Text variant="detail" isMuted isCentered>
          Search to find {matchingIds.length - MAX_ROW_COUNT} more.
        </Text>
      )}
    </>
  );
}
