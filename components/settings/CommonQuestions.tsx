import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/ui/ActionRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

import { SettingsCard } from "./SettingsCard";

const QUESTIONS = [
  {
    question: "Who plays next?",
    answer:
      "Whoever has waited the most games, then whoever has played the fewest. Up to two players can come from further back to keep teams even and partners fresh. First come first off keeps strict queue order.",
  },
  {
    question: "Can the queue cards change?",
    answer:
      "Up first is a promise: those players go on next unless you change something. Up next is a forecast, and is checked again as it moves up.",
  },
  {
    question: "How do I fix a wrong score?",
    answer:
      "Undo last on Courts brings the latest match back. For an older one, open its options in History and choose Correct score.",
  },
  {
    question: "Does it work without signal?",
    answer:
      "Yes. Everything is saved on this device first. Live links and cloud sync catch up when the signal returns.",
  },
  {
    question: "How do players get alerts?",
    answer:
      "Share the live link. Players open it, tap their name, and their phone flashes, chimes and vibrates when they are up first. In a browser, the page has to stay open.",
  },
  {
    question: "What happens if Pro expires?",
    answer:
      "Nothing is deleted. Pro features lock, new matches use the first two courts, and older sessions are hidden until you subscribe again.",
  },
];

export function CommonQuestions() {
  const [expandedQuestion, setExpandedQuestion] = useState<string | null>(null);

  return (
    <SettingsCard>
      {QUESTIONS.map(({ question, answer }) => {
        const isExpanded = question === expandedQuestion;
        return (
          <View key={question}>
            <ActionRow
              label={question}
              aria-expanded={isExpanded}
              onPress={() => setExpandedQuestion(isExpanded ? null : question)}
              trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
            />
            {isExpanded && (
              <Text isMuted style={styles.answer}>
                {answer}
              </Text>
            )}
          </View>
        );
      })}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  answer: { lineHeight: 22, paddingBottom: SPACING.sm },
});
