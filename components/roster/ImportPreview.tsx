import type { FlashListRef } from "@shopify/flash-list";
import get from "lodash/get";
import partition from "lodash/partition";
import pickBy from "lodash/pickBy";
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { CardList } from "@/components/ui/CardList";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { type ImportEdit, type ImportRow, isListedPlayer } from "@/engine/roster/importPlan";

import { EditProfileForm } from "./EditProfileForm";
import { ImportRowCard } from "./ImportRowCard";

export interface ImportPreviewHandle {
  scrollToRow: (row: ImportRow) => void;
}

interface ImportPreviewProps {
  ref: Ref<ImportPreviewHandle>;
  header: ReactElement;
  rows: ImportRow[];
  onChange: (rowKey: string, edit: ImportEdit) => void;
}

/** A string is a section heading. */
type PreviewItem = ImportRow | string;

function createSection(title: string, rows: ImportRow[]): PreviewItem[] {
  return rows.length > 0 ? [`${title} (${rows.length})`, ...rows] : [];
}

export function ImportPreview({ ref, header, rows, onChange }: ImportPreviewProps) {
  const listRef = useRef<FlashListRef<PreviewItem>>(null);
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  // A row stays in its section when it is ticked, so that it does not move under the thumb.
  const [playerRows, leftOutRows] = partition(rows, ({ item }) => isListedPlayer(item));
  const items = [
    ...createSection("Players", playerRows),
    ...createSection("Left out", leftOutRows),
  ];

  useImperativeHandle(ref, () => ({
    scrollToRow: (row) => listRef.current?.scrollToIndex({ index: items.indexOf(row) }),
  }));

  return (
    <>
      <CardList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (typeof item === "string" ? item : item.key)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <Text role="heading" aria-level={2} variant="overline" isMuted style={styles.heading}>
              {item}
            </Text>
          ) : (
            <ImportRowCard
              row={item}
              onChange={(edit) => onChange(item.key, edit)}
              onEdit={() => setEditedRow(item)}
            />
          )
        }
      />
      {editedRow && (
        <Sheet isOpen onClose={() => setEditedRow(null)} title="Edit player">
          <EditProfileForm
            profile={editedRow.profile}
            onSave={(profile) => {
              // Untouched fields keep following the list and whichever saved player has the name.
              const isChanged = (value: unknown, field: string) =>
                value !== get(editedRow.profile, field);
              onChange(editedRow.key, pickBy(profile, isChanged));
              setEditedRow(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
});
