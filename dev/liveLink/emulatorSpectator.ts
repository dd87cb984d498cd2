import { EventEmitter, once } from "node:events";
import { deleteApp } from "firebase/app";
import sumBy from "lodash/sumBy";

import { createConnectionFromClient, createEmulatorClient } from "@/dev/sync/emulatorClient";
import { createSpectatorClient } from "@/services/liveLink/spectatorClient";
import {
  createSpectatorConnection,
  INITIAL_SPECTATOR_STATE,
} from "@/services/liveLink/spectatorConnection";
import type { LiveBoard } from "@/types/liveLink";

const TIMEOUT_MS = 60_000;
const COLLECTION_KEYS = ["sessionPlayers", "courts", "liveMatches"] as const;

/** A record gets a new identity only when a listener delivers its document. */
function countDeliveredDocuments(before: LiveBoard, after: LiveBoard): number {
  const recordCount = sumBy(COLLECTION_KEYS, (key) => {
    const ids = Object.keys({ ...before[key], ...after[key] });
    return ids.filter((id) => before[key][id] !== after[key][id]).length;
  });
  return recordCount + (before.session === after.session ? 0 : 1);
}

/** Follows a link through the app's own connection, on its own Firebase app. Resolves once live. */
export async function createEmulatorSpectator(shareCode: string) {
  const firebaseClient = createEmulatorClient();
  const events = new EventEmitter();
  let state = INITIAL_SPECTATOR_STATE;
  let readCount = 0;
  const states: (typeof state)[] = [];
  const connection = createSpectatorConnection({
    shareCode,
    client: createSpectatorClient(createConnectionFromClient(firebaseClient)),
    onChange(nextState) {
      if (state.board && nextState.board) {
        readCount += countDeliveredDocuments(state.board, nextState.board);
      }
      state = nextState;
      states.push(nextState);
      events.emit("change");
    },
  });

  /** Rejects if no live board satisfies `predicate` within `TIMEOUT_MS`. */
  async function waitForBoard(predicate: (board: LiveBoard) => boolean): Promise<void> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    while (!(state.status === "live" && state.board && predicate(state.board))) {
      await once(events, "change", { signal }).catch(() => {
        throw new Error(`Timed out with status ${state.status} and failure ${state.failure}`);
      });
    }
  }

  connection.connect();
  await waitForBoard(() => true);
  const joinStateCount = states.length;

  return {
    waitForBoard,
    /** Each state that a screen would have rendered since the link became live. */
    getUpdates: () => states.slice(joinStateCount),
    getReadCount: () => readCount,
    async stop(): Promise<void> {
      connection.suspend();
      await deleteApp(firebaseClient.auth.app);
    },
  };
}
