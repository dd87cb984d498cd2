import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useSessionId } from "@/context/SessionContext";
import type { BracketProgress } from "@/engine/bracket/progress";
import { useCommand } from "@/hooks/useCommand";
import { useSessionSelector } from "@/hooks/useStore";
import { FORMAT_LABELS } from "./bracketText";
import { BracketView } from "./BracketView";
import { ContentColumn } from "./ContentColumn";

export function RunningBracket({ progress }: { progress: BracketProgress }) {
  const navigation = useNavigation();
  const sessionId = useSessionId();
  const runCommand = useCommand();
  const isEnded = useSessionSelector((state) => state.session.endedAt !== null);
  const [isClosing, setIsClosing] = useState(false);
  const openCourts = () =>
    navigation.dispatch(StackActions.popTo("Session", { sessionId, screen: "Courts" }));

  return (
    <Screen
      isFullWidth
      header={<Header title="Bracket Tools" subtitle={FORMAT_LABELS[progress.bracket.format]} />}
      footer={!isEnded && <Button label="Go to courts" onPress={openCourts} />}
    >
      <BracketView progress={progress} />
      {!isEnded && (
        <ContentColumn>
          <Button label="Close bracket" variant="secondary" onPress={() => setIsClosing(true)} />
        </ContentColumn>
      )}
      <ConfirmDialog
        isOpen={isClosing}
        title="Close the bracket?"
        message="The draw and its unplayed matches are removed. Results stay in the history, and open play carries on."
        confirmLabel="Close bracket"
        onCancel={() => setIsClosing(false)}
        onConfirm={() => runCommand({ type: "closeBracket" })}
      />
    </Screen>
  );
}
