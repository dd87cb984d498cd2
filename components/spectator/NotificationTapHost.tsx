import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import * as v from "valibot";

import { parseShareCode } from "@/engine/link/shareCode";
import { useAppDispatch } from "@/hooks/useStore";
import { setForegroundFilter, subscribeToNotificationTaps } from "@/lib/notifications";
import { turnAlerted } from "@/slices/watchSlice";

const onDeckPushSchema = v.object({
  type: v.literal("onDeck"),
  shareCode: v.string(),
  turnKey: v.string(),
});

const spectatorRouteSchema = v.object({
  name: v.literal("Spectator"),
  params: v.object({ shareCode: v.string() }),
});

/** Handles on-deck pushes while the app runs. Render it after the root navigator. */
export function NotificationTapHost() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function isLiveViewOpen(shareCode: string) {
      const route: unknown = navigation.getState()?.routes.at(-1);
      return (
        v.is(spectatorRouteSchema, route) && parseShareCode(route.params.shareCode) === shareCode
      );
    }

    // The live view raises its own alert. On any other screen the push is the only one.
    setForegroundFilter((data) => v.is(onDeckPushSchema, data) && !isLiveViewOpen(data.shareCode));

    return subscribeToNotificationTaps((data) => {
      if (!v.is(onDeckPushSchema, data)) return;
      const { shareCode, turnKey } = data;
      dispatch(turnAlerted({ shareCode, turnKey }));
      navigation.navigate("Spectator", { shareCode });
    });
  }, [dispatch, navigation]);

  return null;
}
