import { useRef } from "react";
import { Image, StyleSheet, View, type TextInput } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useSignInForm, type SignInMode } from "@/hooks/useSignInForm";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { MIN_PASSWORD_LENGTH } from "@/services/account/credentials";

import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

interface SignInCardProps {
  firebase: FirebaseConnection;
  mode: SignInMode;
  submitLabel: string;
}

export function SignInCard({ firebase, mode, submitLabel }: SignInCardProps) {
  const { values, errors, pendingAction, changeField, submitForm, resetPassword } = useSignInForm(
    firebase,
    mode,
  );
  const passwordRef = useRef<TextInput>(null);
  const isSignUp = mode === "signUp";

  return (
    <Card style={styles.card}>
      <View style={styles.intro}>
        <Image aria-hidden source={require("../../assets/images/logo.png")} style={styles.logo} />
        <Text variant="title" isCentered>
          {isSignUp ? "Welcome to Fairfour" : "Sign in to Fairfour"}
        </Text>
        <Text variant="detail" isMuted isCentered>
          An account lets you share live links. Your players and sessions come with you.
        </Text>
      </View>
      <EmailField
        label="E-mail"
        value={values.email}
        error={errors.email}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => changeField("email", text)}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        value={values.password}
        error={errors.password}
        hint={isSignUp ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
        autoComplete={isSignUp ? "new-password" : "current-password"}
        onChangeText={(text) => changeField("password", text)}
        onSubmitEditing={submitForm}
      />
      <View>
        <Button label={submitLabel} isLoading={pendingAction === "submit"} onPress={submitForm} />
        {!isSignUp && (
          <Button
            label="Forgot password?"
            variant="text"
            isCompact
            isLoading={pendingAction === "reset"}
            onPress={resetPassword}
            style={styles.reset}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20, borderRadius: RADIUS.sheet },
  intro: { alignItems: "center", gap: 6 },
  logo: { width: 56, height: 56, marginBottom: SPACING.xs },
  reset: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
});
