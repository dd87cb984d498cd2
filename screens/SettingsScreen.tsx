import { useNavigation } from "@react-navigation/native";

import { LegalLinks } from "@/components/account/LegalLinks";
import { AccountSection } from "@/components/settings/AccountSection";
import { DataSection } from "@/components/settings/DataSection";
import { PlanSection } from "@/components/settings/PlanSection";
import { PreferenceSections } from "@/components/settings/PreferenceSections";
import { Header } from "@/components/ui/Header";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { APP_VERSION } from "@/lib/appConfig";

export function SettingsScreen() {
  const navigation = useNavigation();
  const { SettingsExtension } = useServices();

  return (
    <Screen header={<Header title="Settings" />}>
      <AccountSection />
      <PlanSection />
      <PreferenceSections />
      <Section title="Support">
        <MenuRow
          label="Help"
          description="Send feedback or find an answer"
          icon="help-buoy"
          onPress={() => navigation.navigate("Help")}
        />
      </Section>
      <DataSection />
      {SettingsExtension && <SettingsExtension />}
      <LegalLinks />
      <Text variant="caption" isMuted isCentered>
        Fairfour {APP_VERSION}
      </Text>
    </Screen>
  );
}
