import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/hooks/useStore";
import { deviceDependencies } from "@/services/storage/deviceDependencies";
import { subscribeToExternalWrites } from "@/services/storage/externalWrites";
import { createAppStore } from "@/store";

void SplashScreen.preventAutoHideAsync();

const createDeviceStore = () => createAppStore(deviceDependencies);

function LoadGate({ onRetry, children }: { onRetry: () => void; children: ReactNode }) {
  const loadStatus = useAppSelector((state) => state.storage.loadStatus);

  useEffect(() => {
    if (loadStatus !== "loading") SplashScreen.hide();
  }, [loadStatus]);

  if (loadStatus === "loading") return null;
  if (loadStatus === "loaded") return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        tone="red"
        title="Couldn't open your saved sessions"
        hint={
          loadStatus === "newerFormat"
            ? "A newer version of Fairfour saved them. Update the app. Nothing has been changed."
            : "Nothing has been changed or deleted. If Retry doesn't help, restart this device."
        }
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Provides the store, and renders its children once the stored state has loaded. */
export function StoreGate({ children }: { children: ReactNode }) {
  const [{ store, persistor, reloadState }, setDeviceStore] = useState(createDeviceStore);

  useEffect(() => {
    // redux-persist writes on a timer, and timers stop in the background.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") void persistor.flush();
    });
    return () => subscription.remove();
  }, [persistor]);

  useEffect(() => subscribeToExternalWrites(() => void reloadState()), [reloadState]);

  return (
    <Provider store={store}>
      <LoadGate onRetry={() => setDeviceStore(createDeviceStore())}>{children}</LoadGate>
    </Provider>
  );
}
