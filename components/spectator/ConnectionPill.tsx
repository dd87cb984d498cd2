import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/ui/StatusPill";
import { SPACING } from "@/constants/layout";
import type { ConnectionStatus } from "@/types/liveLink";

import { CONNECTION_STATUSES } from "./connectionText";

export function ConnectionPill({ status }: { status: ConnectionStatus }) {
  return (
    <View testID="connection-status" role="status" aria-live="polite" style={styles.container}>
      <StatusPill {...CONNECTION_STATUSES[status]} isLive={status === "live"} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: SPACING.md },
});
