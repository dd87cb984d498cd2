import { parseSnapshot } from "@/engine/link/boardSchemas";
import type { FirebaseConnection } from "@/lib/firebase/types";

import type { SpectatorClient } from "./spectatorClient.types";

export function createSpectatorClient(firebase: FirebaseConnection): SpectatorClient {
  return {
    async joinSession(shareCode) {
      const client = await firebase.getSpectatorClient();
      const { snapshot, ...access } = await client.callFunction("joinSession", { shareCode });
      return { ...access, board: parseSnapshot(snapshot) };
    },

    subscribeToBoard({ token, board }, observer) {
      let isCancelled = false;
      let detachListeners: (() => void) | undefined;

      async function signInAndAttach() {
        const client = await firebase.getSpectatorClient();
        const { attachBoardListeners, signInWithCustomToken } = await import("./boardListeners");
        await signInWithCustomToken(client.auth, token);
        if (isCancelled) return;
        await client.reconnect();
        if (isCancelled) return;
        detachListeners = attachBoardListeners(client.firestore, board.session.id, observer);
      }

      signInAndAttach().catch((error: unknown) => {
        if (!isCancelled) observer.onError(error);
      });
      return () => {
        isCancelled = true;
        detachListeners?.();
      };
    },
  };
}
