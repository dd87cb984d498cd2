import type { ComponentType } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { PreferencesProvider } from "@/components/app/PreferencesProvider";
import { ThemeProvider } from "@/components/app/ThemeProvider";
import { StoreGate } from "@/components/storage/StoreGate";
import { ToastHost } from "@/components/ui/ToastHost";
import { ServicesContext, type Services } from "@/context/ServicesContext";
import { AppNavigation } from "@/navigation/AppNavigation";

export function createApp(services: Services): ComponentType {
  return function App() {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider>
          {/* Themes whatever is shown before the stored preference has loaded. */}
          <ThemeProvider appearance="system">
            <ErrorBoundary>
              <StoreGate>
                <PreferencesProvider>
                  <AppNavigation />
                  <ToastHost />
                </PreferencesProvider>
              </StoreGate>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}
