import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/palette";
import { useSessionSelector } from "@/hooks/useStore";

interface NoResultsProps {
  icon: IconName;
  tone: Tone;
  /** What will appear here. An ended session gets no more results, so it has its own hint. */
  hint: string;
}

export function NoResults({ icon, tone, hint }: NoResultsProps) {
  const isEnded = useSessionSelector((state) => state.session.endedAt !== null);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={icon}
        tone={tone}
        title="No finished matches"
        hint={isEnded ? "This session ended without a result." : hint}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
