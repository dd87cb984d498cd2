import { useState } from "react";
import { StyleSheet } from "react-native";

import { SignInCard } from "@/components/account/SignInCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/ServicesContext";
import { useCooldown } from "@/hooks/useCooldown";
import type { SignInMode } from "@/hooks/useSignInForm";

export function SignInScreen() {
  const { firebase } = useServices();
  const [mode, setMode] = useState<SignInMode>("signIn");
  const { runWithCooldown } = useCooldown();
  const isSignUp = mode === "signUp";
  const title = isSignUp ? "Create account" : "Sign in";

  return (
    <Screen header={<Header title={title} />} contentStyle={styles.content}>
      {firebase ? (
        <>
          <SignInCard firebase={firebase} mode={mode} submitLabel={title} />
          <Button
            label={isSignUp ? "I already have an account" : "Create an account"}
            variant="secondary"
            onPress={() => runWithCooldown(() => setMode(isSignUp ? "signIn" : "signUp"))}
          />
        </>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Accounts are not available in this build"
          hint="Your players and sessions are saved on this device."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 460, justifyContent: "center" },
});
