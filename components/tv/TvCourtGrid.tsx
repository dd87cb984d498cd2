import chunk from "lodash/chunk";
import { useMemo, useState } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { getVisibleCourts } from "@/engine/session/courts";
import { getMatchesByCourtId } from "@/engine/session/queue";
import type { LiveBoard } from "@/types/liveLink";
import type { PlayerNames } from "@/utils/playerNames";

import { TvCourtCell } from "./TvCourtCell";
import { getCourtGrid, getTypicalNameLength } from "./tvLayout";

interface TvCourtGridProps {
  board: Pick<LiveBoard, "courts" | "liveMatches">;
  names: PlayerNames;
  scale: number;
  gap: number;
}

/** Fills the available area with every court. */
export function TvCourtGrid({ board, names, scale, gap }: TvCourtGridProps) {
  const [area, setArea] = useState<LayoutRectangle>();
  const nameLength = useMemo(
    () => getTypicalNameLength(Object.values(names).map((name) => name.text)),
    [names],
  );
  const courts = getVisibleCourts(board.courts);
  const matchesByCourtId = getMatchesByCourtId(board);
  // A covered screen reports an empty area, which would give a negative font size.
  const grid =
    area?.width && area.height
      ? getCourtGrid({ area, gap, scale, courtCount: courts.length, nameLength })
      : null;

  return (
    <View
      testID="tv-courts"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      {grid && (
        <View style={[StyleSheet.absoluteFill, { gap }]}>
          {chunk(courts, grid.columnCount).map((rowCourts, rowIndex) => (
            <View key={rowIndex} style={[styles.row, { gap }]}>
              {rowCourts.map((court) => (
                <TvCourtCell
                  key={court.id}
                  court={court}
                  match={matchesByCourtId[court.id]}
                  names={names}
                  fontSize={grid.fontSize}
                  {...grid.cell}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  row: { flexDirection: "row" },
});
