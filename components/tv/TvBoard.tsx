import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import difference from "lodash/difference";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { getFrontEntries } from "@/components/queue/queueEntries";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS } from "@/constants/layout";
import { DARK_PALETTE, TV_COLORS } from "@/constants/palette";
import { ThemeContext } from "@/context/ThemeContext";
import { getPlayerIds } from "@/engine/records/match";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { getVisibleCourts } from "@/engine/session/courts";
import { getQueueCards } from "@/engine/session/queue";
import { useGoBack } from "@/hooks/useGoBack";
import { useLandscapeLock } from "@/hooks/useLandscapeLock";
import { useKeepAwakeWhileFocused } from "@/hooks/useKeepAwakeWhileFocused";
import type { LiveBoard, LiveLink } from "@/types/liveLink";
import type { PlayerId } from "@/types/records";

import { TvConnectionStatus, type TvConnection } from "./TvConnectionStatus";
import { TvCourtGrid } from "./TvCourtGrid";
import { TvJoinCard } from "./TvJoinCard";
import { getQueueWidth, getTvScale } from "./tvLayout";
import { TvQueueCard } from "./TvQueueCard";
import { TvText } from "./TvText";
import { TvWaitingStrip } from "./TvWaitingStrip";

// In reference pixels, as is every number that is multiplied by `scale`.
const PAGE_PADDING = 20;
const GAP = 12;
const HEADER_HEIGHT = 56;

interface TvBoardProps {
  board: Omit<LiveBoard, "session"> & {
    session: Pick<LiveBoard["session"], "name" | "isLastGames">;
  };
  waitingIds: PlayerId[];
  link: LiveLink | null;
  /** Absent on the organizer's device, which reads its own store. */
  connection?: TvConnection;
  onSharePress?: () => void;
}

function ExitButton({ scale }: { scale: number }) {
  const goBack = useGoBack();
  const size = Math.max(MIN_TARGET_SIZE, (2 * PAGE_PADDING + HEADER_HEIGHT) * scale);

  // The header is lower than a touch target on a phone, so the button overlaps the courts.
  return (
    <Touchable
      aria-label="Exit full-screen"
      onPress={goBack}
      style={[styles.exitButton, { width: size, height: size, padding: PAGE_PADDING * scale }]}
    >
      <Icon name="close" size={HEADER_HEIGHT * scale} color={TV_COLORS.muted} />
    </Touchable>
  );
}

/** The read-only, full-screen view of the courts and the queue. It never scrolls. */
export function TvBoard({ board, waitingIds, link, connection, onSharePress }: TvBoardProps) {
  const isFocused = useIsFocused();
  const scale = getTvScale(useWindowDimensions());
  const gap = GAP * scale;
  const queueWidth = getQueueWidth(getVisibleCourts(board.courts).length) * scale;
  const names = getDisplayNames(board.sessionPlayers);
  const frontEntries = getFrontEntries(getQueueCards(board));
  const namedIds = frontEntries.flatMap(({ card }) => (card ? getPlayerIds(card.match) : []));
  useLandscapeLock();
  useKeepAwakeWhileFocused();

  return (
    <ThemeContext value={DARK_PALETTE}>
      {isFocused && <StatusBar hidden />}
      <SafeAreaView style={styles.page}>
        <View style={[styles.fill, { gap, padding: PAGE_PADDING * scale }]}>
          <View
            style={[
              styles.header,
              {
                height: HEADER_HEIGHT * scale,
                gap: 2 * gap,
                paddingLeft: HEADER_HEIGHT * scale + gap,
              },
            ]}
          >
            <TvText role="heading" fontSize={44 * scale} style={styles.fill}>
              {board.session.name}
            </TvText>
            {board.session.isLastGames && (
              <TvText fontSize={40 * scale} color={TV_COLORS.accent}>
                Last games
              </TvText>
            )}
            {connection && <TvConnectionStatus {...connection} scale={scale} />}
          </View>
          <View style={[styles.body, { gap: 1.5 * gap }]}>
            <TvCourtGrid board={board} names={names} scale={scale} gap={gap} />
            <View style={{ width: queueWidth, gap }}>
              {frontEntries.map((entry, index) => (
                <TvQueueCard
                  key={index}
                  {...entry}
                  names={names}
                  width={queueWidth}
                  scale={scale}
                />
              ))}
              <TvJoinCard link={link} scale={scale} onSharePress={onSharePress} />
            </View>
          </View>
          <TvWaitingStrip
            playerIds={difference(waitingIds, namedIds)}
            names={names}
            scale={scale}
          />
          <ExitButton scale={scale} />
        </View>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: TV_COLORS.page },
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, flexDirection: "row" },
  exitButton: { position: "absolute", top: 0, left: 0, borderRadius: RADIUS.control },
});
