import {
  collection,
  doc,
  type DocumentData,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  onSnapshotsInSync,
  query,
  type QuerySnapshot,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type Transaction,
  where,
} from "firebase/firestore";
import isEmpty from "lodash/isEmpty";

import { getErrorCode } from "@/lib/firebase/errors";
import type { FirebaseClient } from "@/lib/firebase/types";
import type { HeadDocument, SessionChanges, SessionCollection, SessionPush } from "@/types/cloud";
import type { SessionId } from "@/types/records";

import type { CloudStore } from "./cloudStore.types";

const SESSION_COLLECTIONS: SessionCollection[] = [
  "sessionPlayers",
  "courts",
  "partnerLocks",
  "matches",
];

/** A server timestamp is taken just before its commit, so a later commit can carry an earlier one. */
const CURSOR_OVERLAP_MS = 5_000;

/** The SDK's own retries would sleep through a reconnect, so the caller retries instead. */
const SINGLE_ATTEMPT = { maxAttempts: 1 };

/** The rules deny a stale push, and one that races another device's may be aborted instead. */
const REFUSAL_CODES = ["permission-denied", "aborted"];

/** Clients never delete, so a document that leaves a query is not a change to merge. */
function getChangedDocuments(snapshot: QuerySnapshot): DocumentData[] {
  return snapshot.docChanges().flatMap(({ type, doc }) => (type === "removed" ? [] : [doc.data()]));
}

export function createFirestoreCloudStore(client: FirebaseClient, ownerId: string): CloudStore {
  const { firestore } = client;
  const getSessionRef = (sessionId: SessionId) => doc(firestore, "sessions", sessionId);
  const getHeadRef = (sessionId: SessionId) => doc(getSessionRef(sessionId), "sync", "head");

  // The rules compare `revision` with the head's, so the transaction needs no round trip to read it.
  function writePush(transaction: Transaction, push: SessionPush): void {
    const { id: sessionId, revision } = push.session;
    const session = { ...push.session, syncedAt: serverTimestamp() };
    transaction.set(getHeadRef(sessionId), { ownerId, revision } satisfies HeadDocument);
    // `mergeFields` keeps the server's link fields and, unlike `merge`, replaces nested maps whole.
    transaction.set(getSessionRef(sessionId), session, { mergeFields: Object.keys(session) });
    for (const name of SESSION_COLLECTIONS) {
      for (const document of push[name]) {
        transaction.set(doc(getSessionRef(sessionId), name, document.id), document);
      }
    }
  }

  return {
    async readRevision(sessionId) {
      const head = await getDocFromServer(getHeadRef(sessionId));
      return head.get("revision") ?? 0;
    },

    async readChanges(sessionId, cursor) {
      // The SDK answers a query that equals a listener's from that listener, which may lag the head.
      const filter = where("revision", ">=", cursor + 1);
      const [session, ...collections] = await Promise.all([
        getDocFromServer(getSessionRef(sessionId)),
        ...SESSION_COLLECTIONS.map(async (name) => {
          const records = query(collection(getSessionRef(sessionId), name), filter);
          return [name, getChangedDocuments(await getDocsFromServer(records))] as const;
        }),
      ]);
      return { session: session.data(), ...Object.fromEntries(collections) };
    },

    async commitPush(push) {
      try {
        // Unlike a batch, a transaction fails while offline instead of being sent later.
        const writeDocuments = async (transaction: Transaction) => writePush(transaction, push);
        await runTransaction(firestore, writeDocuments, SINGLE_ATTEMPT);
        return true;
      } catch (error) {
        if (REFUSAL_CODES.includes(getErrorCode(error))) return false;
        throw error;
      }
    },

    updatePlayers(playerIds, merge) {
      const writeDocuments = async (transaction: Transaction) => {
        const snapshots = await Promise.all(
          playerIds.map((playerId) => transaction.get(doc(firestore, "players", playerId))),
        );
        const documents = merge(snapshots.flatMap((snapshot) => snapshot.data() ?? []));
        for (const document of documents) {
          const playerRef = doc(firestore, "players", document.id);
          transaction.set(playerRef, { ...document, syncedAt: serverTimestamp() });
        }
        return documents;
      };
      return runTransaction(firestore, writeDocuments, SINGLE_ATTEMPT);
    },

    watchAccount(name, initialCursor, observer) {
      const recentDocuments = query(
        collection(firestore, name),
        where("ownerId", "==", ownerId),
        where("syncedAt", ">", Timestamp.fromMillis(initialCursor - CURSOR_OVERLAP_MS)),
      );
      const pendingDocuments = new Map<unknown, DocumentData>();
      let cursor = initialCursor;

      const handleSnapshot = (snapshot: QuerySnapshot) => {
        for (const document of getChangedDocuments(snapshot)) {
          pendingDocuments.set(document.id, document);
          cursor = Math.max(cursor, document.syncedAt.toMillis());
        }
        // A cached snapshot may be incomplete, so it must not move the caller's cursor.
        if (snapshot.metadata.fromCache) return observer.onDisconnect();
        const documents = [...pendingDocuments.values()];
        pendingDocuments.clear();
        observer.onSnapshot({ documents, cursor });
      };
      const options = { includeMetadataChanges: true };
      return onSnapshot(recentDocuments, options, handleSnapshot, observer.onError);
    },

    watchSession(sessionId, cursor, observer) {
      let pendingChanges: SessionChanges = {};
      const subscriptions = SESSION_COLLECTIONS.map((name) =>
        onSnapshot(
          query(collection(getSessionRef(sessionId), name), where("revision", ">", cursor)),
          (snapshot) => {
            pendingChanges[name] = getChangedDocuments(snapshot);
          },
          observer.onError,
        ),
      );
      // One push changes several collections. Delivering them together keeps the screen consistent.
      const unsubscribeFromSync = onSnapshotsInSync(firestore, () => {
        const changes = pendingChanges;
        pendingChanges = {};
        if (!isEmpty(changes)) observer.onSnapshot(changes);
      });
      return () => [...subscriptions, unsubscribeFromSync].forEach((unsubscribe) => unsubscribe());
    },

    reconnect: client.reconnect,
  };
}
