import once from "lodash/once";

import { createEmptySessionState } from "@/engine/records/session";
import { hasRepairedMatch } from "@/engine/sync/compareSessions";
import { decodeSessionChanges, decodeSessionListings } from "@/engine/sync/decodeDocuments";
import { encodePush } from "@/engine/sync/encodeDocuments";
import { preparePush } from "@/engine/sync/preparePush";
import { hasUnsentChanges, markSessionUnsent } from "@/engine/sync/unsentRecords";
import type { SessionId } from "@/types/records";

import type { CloudStore } from "./cloudStore.types";
import type { SyncContext } from "./syncContext.types";

const MAX_PUSH_ATTEMPTS = 5;
const HEAD_TIMEOUT_MS = 15_000;
const CHANGES_TIMEOUT_MS = 90_000;

/** A read on a half-open connection can hang for minutes. Reconnecting fails it, so it is retried. */
function reconnectOnTimeout<T>(cloud: CloudStore, read: Promise<T>, timeoutMs: number): Promise<T> {
  const timer = setTimeout(() => void cloud.reconnect(), timeoutMs);
  return read.finally(() => clearTimeout(timer));
}

/**
 * Returns false if the head's revision equals the cursor. The head is read before the records, so
 * the cursor never passes a record that was not seen.
 */
async function pullSession({ local, cloud }: SyncContext, sessionId: SessionId): Promise<boolean> {
  const { cursor } = local.getCloudState(sessionId);
  const revision = await reconnectOnTimeout(cloud, cloud.readRevision(sessionId), HEAD_TIMEOUT_MS);
  if (revision === cursor) return false;
  if (revision < cursor) {
    local.updateSession(sessionId, markSessionUnsent);
    return true;
  }

  const read = cloud.readChanges(sessionId, cursor);
  const changes = await reconnectOnTimeout(cloud, read, CHANGES_TIMEOUT_MS);
  const [newListing] = cursor === 0 ? decodeSessionListings([changes.session]) : [];
  const state = local.getSession(sessionId) ?? (newListing && createEmptySessionState(newListing));
  if (state) local.mergeSession(state, decodeSessionChanges(changes), { cursor: revision });
  return true;
}

/** Returns false if the cloud refused the push. */
async function pushSession(context: SyncContext, sessionId: SessionId): Promise<boolean> {
  const { local, cloud } = context;
  const state = local.getSession(sessionId);
  if (!state || !hasUnsentChanges(state)) return true;

  const preparedState = local.updateSession(sessionId, preparePush);
  if (hasRepairedMatch(state, preparedState)) context.onRepair();
  const push = encodePush(preparedState, local.ownerId, context.now());
  if (!(await cloud.commitPush(push))) return false;

  // Merging what was sent cleans each record, unless it was edited while the push was in flight.
  const currentState = local.getSession(sessionId);
  const cursor = push.session.revision;
  if (currentState) local.mergeSession(currentState, decodeSessionChanges(push), { cursor });
  return true;
}

/** Pushes the session's unsent changes. `isStale` pulls first, even with nothing to push. */
export function syncSession(
  context: SyncContext,
  sessionId: SessionId,
  isStale: boolean,
): Promise<void> {
  const pushContext = { ...context, onRepair: once(context.onRepair) };
  return context.local.runWithSession(sessionId, async () => {
    if (isStale) await pullSession(context, sessionId);
    for (let attempt = 1; attempt <= MAX_PUSH_ATTEMPTS; attempt += 1) {
      if (await pushSession(pushContext, sessionId)) return;
      const wasStale = await pullSession(context, sessionId);
      if (!wasStale) throw new Error(`Push of session ${sessionId} was refused but is not stale`);
    }
    throw new Error(`Push of session ${sessionId} was stale ${MAX_PUSH_ATTEMPTS} times`);
  });
}
