import { CommonQuestions } from "@/components/settings/CommonQuestions";
import { FeedbackForm } from "@/components/settings/FeedbackForm";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

export function HelpScreen() {
  return (
    <Screen header={<Header title="Help" />}>
      <Section title="Send feedback">
        <FeedbackForm />
      </Section>
      <Section title="Common questions">
        <CommonQuestions />
      </Section>
    </Screen>
  );
}
