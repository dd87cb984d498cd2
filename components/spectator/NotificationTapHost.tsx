import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { subscribeToNotificationTaps } from "@/lib/notifications";

/** Opens the live view when the user taps an on-deck push. Render it after the root navigator. */
export function NotificationTapHost() {
  const navigation = useNavigation();

  useEffect(
    () =>
      subscribeToNotificationTaps(({ type, shareCode }) => {
        if (type === "onDeck" && typeof shareCode === "string") {
          navigation.navigate("Spectator", { shareCode });
        }
      }),
    [navigation],
  );

  return null;
}
