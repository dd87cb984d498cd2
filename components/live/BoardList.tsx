import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, type ReactElement, type Ref } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import type { PlayerId } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

import type { BoardItem } from "./boardItems";
import { BoardRow } from "./BoardRow";
import type { BoardHandlers } from "./live.types";

interface BoardListProps extends BoardHandlers {
  ref?: Ref<FlashListRef<BoardItem>>;
  testID: string;
  items: BoardItem[];
  names: PlayerNames;
  header?: ReactElement;
}

const getItemKey = (item: BoardItem) => item.key;
const getItemType = (item: BoardItem) => item.type;

/** Renders only the rows in view, so its cost does not grow with the number of courts or players. */
export function BoardList({
  ref,
  testID,
  items,
  names,
  header,
  onOpenSheet,
  onCommands,
}: BoardListProps) {
  const openPlayerSheet = useCallback(
    (playerId: PlayerId) => onOpenSheet({ type: "player", playerId }),
    [onOpenSheet],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<BoardItem>) => (
      <BoardRow
        item={item}
        names={names}
        onPlayerPress={openPlayerSheet}
        onOpenSheet={onOpenSheet}
        onCommands={onCommands}
      />
    ),
    [names, openPlayerSheet, onOpenSheet, onCommands],
  );

  return (
    <FlashList
      ref={ref}
      testID={testID}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
