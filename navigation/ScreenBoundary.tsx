import { useNavigation, useRoute } from "@react-navigation/native";
import { Suspense, type ReactNode } from "react";

import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { useGoBack } from "@/hooks/useGoBack";

/** Confines a render error to one screen. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const exitAction =
    useRoute().name === "Home"
      ? { label: "Settings", onPress: () => navigation.navigate("Settings") }
      : { label: "Back", onPress: goBack };

  return (
    <ErrorBoundary exitAction={exitAction}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
