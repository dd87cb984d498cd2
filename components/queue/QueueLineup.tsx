import { StyleSheet, View } from "react-native";

import { CardPlaceholder } from "@/components/match/CardPlaceholder";
import type { PlayerListProps } from "@/components/match/players.types";
import { PlayerSeat } from "@/components/match/PlayerSeat";
import { TeamColumns } from "@/components/match/TeamColumns";
import { hasOpenSeats } from "@/engine/records/match";
import type { Teams } from "@/types/records";

import { formatOpenSeats } from "./cardText";

interface QueueLineupProps extends PlayerListProps {
  teams: Teams;
}

/** A queued match's players. While seats are open the teams are undecided, so there is no net. */
export function QueueLineup({ teams, ...playerProps }: QueueLineupProps) {
  if (!hasOpenSeats(teams)) {
    return (
      <TeamColumns
        teams={teams}
        renderTeam={(playerIds) =>
          playerIds.map((playerId, index) => (
            <PlayerSeat key={index} playerId={playerId} {...playerProps} />
          ))
        }
      />
    );
  }

  return (
    <View>
      <View style={styles.seats}>
        {teams.teamA.map((playerId) => (
          <PlayerSeat key={playerId} playerId={playerId} {...playerProps} style={styles.seat} />
        ))}
      </View>
      <CardPlaceholder message={formatOpenSeats(teams)} />
    </View>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: "row", flexWrap: "wrap" },
  seat: { width: "50%" },
});
