import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { Note } from "@/components/ui/Note";
import { RowContent } from "@/components/ui/RowContent";
import { Section } from "@/components/ui/Section";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsSignInExpired, selectUser } from "@/slices/accountSlice";

import { SettingsCard } from "./SettingsCard";
import { SettingsItem } from "./SettingsItem";
import { SignOutRow } from "./SignOutRow";

export function AccountSection() {
  const navigation = useNavigation();
  const { firebase } = useServices();
  const user = useAppSelector(selectUser);
  const isSignInExpired = useAppSelector(selectIsSignInExpired);
  const signInAction = { label: "Sign in", onPress: () => navigation.navigate("SignIn") };

  return (
    <Section title="Account">
      {user && (
        <SettingsCard>
          <SettingsItem>
            <RowContent icon="person" label="Your account" description={user.email} />
            {isSignInExpired && (
              <Note
                tone="amber"
                message="Your sign-in has expired, so sync and live links are paused."
                action={signInAction}
              />
            )}
          </SettingsItem>
          <SignOutRow />
        </SettingsCard>
      )}
      {!user && firebase && (
        <MenuRow {...signInAction} icon="person" description="For live links and cloud sync" />
      )}
      {!user && !firebase && (
        <Note
          tone="neutral"
          message="Accounts are not available in this build. Everything is saved on this device."
        />
      )}
    </Section>
  );
}
