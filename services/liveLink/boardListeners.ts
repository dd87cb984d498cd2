// This module imports the Firebase SDK, so it is loaded with `import()`.
import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  onSnapshotsInSync,
  query,
  type QuerySnapshot,
  where,
} from "firebase/firestore";
import pick from "lodash/pick";
import * as v from "valibot";

import {
  boardCourtSchema,
  boardMatchSchema,
  boardPlayerSchema,
  boardSessionSchema,
} from "@/engine/link/boardSchemas";
import type { LiveBoard } from "@/types/liveLink";
import type { MatchId, SessionId } from "@/types/records";

import type { BoardObserver } from "./spectatorClient.types";

export { signInWithCustomToken } from "firebase/auth";

// Going offline raises no listener error. It only changes `metadata.fromCache`.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** No document ever leaves these listeners, so their `fromCache` does mean a lost connection. */
const CONNECTION_KEYS = ["session", "sessionPlayers", "courts"] as const;

const matchIdsSchema = v.optional(v.array(v.string()));

/** Unchanged records keep their identity, so a score tap re-renders one court. */
function applyChanges<T>(
  schema: v.GenericSchema<unknown, T>,
  snapshot: QuerySnapshot,
  previousRecords: Record<string, T> = {},
): Record<string, T> {
  const records = { ...previousRecords };
  for (const change of snapshot.docChanges()) {
    if (change.type === "removed") delete records[change.doc.id];
    else records[change.doc.id] = v.parse(schema, change.doc.data());
  }
  return records;
}

/** Listens to the session, its players, its courts and its unfinished matches. */
export function attachBoardListeners(
  firestore: Firestore,
  sessionId: SessionId,
  observer: BoardObserver,
): () => void {
  const parts: Partial<LiveBoard> = {};
  const cachedKeys = new Set<keyof LiveBoard>();
  let liveMatchIds: MatchId[] | undefined;

  function detachListeners() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  function handleError(error: unknown) {
    detachListeners();
    observer.onError(error);
  }

  function createPartObserver<
    Key extends keyof LiveBoard,
    Snapshot extends DocumentSnapshot | QuerySnapshot,
  >(key: Key, readPart: (snapshot: Snapshot) => LiveBoard[Key] | undefined) {
    return {
      error: handleError,
      next(snapshot: Snapshot) {
        if (snapshot.metadata.fromCache) cachedKeys.add(key);
        else cachedKeys.delete(key);
        try {
          parts[key] = readPart(snapshot);
        } catch (error) {
          handleError(error);
        }
      },
    };
  }

  function readSession(snapshot: DocumentSnapshot) {
    // A cached snapshot can be empty although the document exists.
    if (snapshot.metadata.fromCache) return undefined;
    liveMatchIds = v.parse(matchIdsSchema, snapshot.get("liveMatchIds"));
    return v.parse(boardSessionSchema, snapshot.data());
  }

  // When a match leaves the query, the SDK keeps it in the snapshot and sets `fromCache` for one more
  // round trip, while it looks the match up. The session's `liveMatchIds` give the answer at once.
  function getConfirmedMatches(): LiveBoard["liveMatches"] | undefined {
    const matches = parts.liveMatches;
    if (!matches || !cachedKeys.has("liveMatches")) return matches;
    return liveMatchIds?.every((id) => id in matches) ? pick(matches, liveMatchIds) : undefined;
  }

  // One push changes several collections. Publishing only when the listeners are in sync with each
  // other keeps a half-applied push off the screen.
  function publishBoard() {
    const { session, sessionPlayers, courts } = parts;
    const liveMatches = getConfirmedMatches();
    if (CONNECTION_KEYS.some((key) => cachedKeys.has(key))) {
      observer.onDisconnect();
    } else if (session && sessionPlayers && courts && liveMatches) {
      observer.onBoard({ session, sessionPlayers, courts, liveMatches });
    }
  }

  const sessionRef = doc(firestore, "sessions", sessionId);
  const unsubscribers = [
    onSnapshot(sessionRef, LISTEN_OPTIONS, createPartObserver("session", readSession)),
    onSnapshot(
      collection(sessionRef, "sessionPlayers"),
      LISTEN_OPTIONS,
      createPartObserver("sessionPlayers", (snapshot: QuerySnapshot) =>
        applyChanges(boardPlayerSchema, snapshot, parts.sessionPlayers),
      ),
    ),
    onSnapshot(
      collection(sessionRef, "courts"),
      LISTEN_OPTIONS,
      createPartObserver("courts", (snapshot: QuerySnapshot) =>
        applyChanges(boardCourtSchema, snapshot, parts.courts),
      ),
    ),
    onSnapshot(
      query(collection(sessionRef, "matches"), where("status", "in", ["queued", "onCourt"])),
      LISTEN_OPTIONS,
      createPartObserver("liveMatches", (snapshot: QuerySnapshot) =>
        applyChanges(boardMatchSchema, snapshot, parts.liveMatches),
      ),
    ),
    onSnapshotsInSync(firestore, publishBoard),
  ];
  return detachListeners;
}
