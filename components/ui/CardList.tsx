import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

function Separator() {
  return <View style={styles.separator} />;
}

/** A long list of cards that fills a screen, with the page's gutter and gaps. */
export function CardList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Anchoring to a row would scroll a header's field away whenever a row is inserted.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
  separator: { height: SPACING.sm },
});
