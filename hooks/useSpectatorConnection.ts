import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { subscribeToNetwork } from "@/lib/network";
import { createSpectatorClient } from "@/services/liveLink/spectatorClient";
import {
  createSpectatorConnection,
  INITIAL_SPECTATOR_STATE,
} from "@/services/liveLink/spectatorConnection";

/** Follows a live link while the screen is focused. `shareCode` must not change between renders. */
export function useSpectatorConnection(shareCode: string) {
  const { firebase } = useServices();
  const [state, setState] = useState(INITIAL_SPECTATOR_STATE);
  const [connection] = useState(
    () =>
      firebase &&
      createSpectatorConnection({
        shareCode,
        client: createSpectatorClient(firebase),
        onChange: setState,
      }),
  );

  // All links share one spectator sign-in, so only the focused screen may connect.
  useFocusEffect(
    useCallback(() => {
      if (!connection) return;
      const unsubscribe = subscribeToNetwork(connection.setNetwork);
      return () => {
        unsubscribe();
        connection.suspend();
      };
    }, [connection]),
  );

  return {
    ...state,
    failure: connection ? state.failure : ("noCloud" as const),
    reconnect: () => connection?.connect(),
  };
}
