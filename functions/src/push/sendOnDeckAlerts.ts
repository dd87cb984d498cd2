import { getFirestore, type DocumentReference } from "firebase-admin/firestore";
import type { PlayerId, SessionId } from "@/types/records";
import { MINUTE_MS } from "@/utils/time";
import {
  getSessionCollection,
  getSessionPlayerCollection,
  getWatchCollection,
  hasBeenPushed,
  readDocument,
  type StoredSession,
  type Watch,
} from "../collections";
import { getOpenLinkId } from "../links/sharedSession";
import type { PushSenders } from "./PushSender";

/** An alert that is later than this would mislead, so it is neither retried nor delivered. */
const ALERT_LIFETIME_MS = 5 * MINUTE_MS;

interface SessionChange {
  sessionId: SessionId;
  before: StoredSession;
  after: StoredSession;
  changedAt: number;
}

interface ClaimedAlert {
  linkId: string;
  reference: DocumentReference<Watch>;
  /** The watch as it was before the claim. */
  watch: Watch;
  turn: string;
}

function getTurns(session: StoredSession): Record<PlayerId, string> {
  return hasBeenPushed(session) ? session.upFirstTurns : {};
}

function hasNewTurn({ before, after }: SessionChange): boolean {
  const previousTurns = getTurns(before);
  return Object.entries(getTurns(after)).some(([id, turn]) => previousTurns[id] !== turn);
}

/**
 * Marks each watch of a player on "Up first" as alerted for that turn, and returns those that were
 * not marked yet. It reads the session again, because triggers repeat and arrive in any order.
 */
function claimAlerts(sessionId: SessionId): Promise<ClaimedAlert[]> {
  return getFirestore().runTransaction(async (transaction) => {
    const session = (await transaction.get(getSessionCollection().doc(sessionId))).data();
    if (!session) return [];
    const linkId = getOpenLinkId(session);
    const turns = getTurns(session);
    const playerIds = Object.keys(turns);
    if (linkId === null || playerIds.length === 0) return [];

    const { docs } = await transaction.get(
      getWatchCollection(linkId).where("playerId", "in", playerIds),
    );
    const alerts: ClaimedAlert[] = [];
    for (const document of docs) {
      const watch = document.data();
      const turn = turns[watch.playerId];
      if (turn === undefined || turn === watch.alertedTurn) continue;
      transaction.update(document.ref, { alertedTurn: turn });
      alerts.push({ linkId, reference: document.ref, watch, turn });
    }
    return alerts;
  });
}

/** Reverts a claim, so that the trigger's retry sends the alert. */
function releaseAlert({ reference, watch, turn }: ClaimedAlert): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.alertedTurn !== turn) return;
    transaction.update(reference, { alertedTurn: watch.alertedTurn });
  });
}

async function sendAlert(sessionId: SessionId, alert: ClaimedAlert, senders: PushSenders) {
  const { playerId, platform, pushToken } = alert.watch;
  try {
    const player = await readDocument(getSessionPlayerCollection(sessionId), playerId);
    if (!player) return;
    const outcome = await senders[platform].sendPush(pushToken, {
      title: "You're on deck",
      body: `${player.name}, you play on the next free court.`,
      data: { type: "onDeck", shareCode: alert.linkId, turnKey: alert.turn },
      sound: "chime.wav",
      channelId: "on-deck",
      expiresAt: Date.now() + ALERT_LIFETIME_MS,
    });
    if (outcome === "invalidToken") await alert.reference.delete();
  } catch (error) {
    await releaseAlert(alert);
    throw error;
  }
}

/** Sends one push per watch and turn. Throws if any send failed, which retries the trigger. */
export async function sendOnDeckAlerts(change: SessionChange, senders: PushSenders): Promise<void> {
  const { sessionId, after, changedAt } = change;
  const isStale = Date.now() - changedAt > ALERT_LIFETIME_MS;
  // Most changes are score taps, which return here without a read.
  if (isStale || getOpenLinkId(after) === null || !hasNewTurn(change)) return;

  const alerts = await claimAlerts(sessionId);
  const results = await Promise.allSettled(
    alerts.map((alert) => sendAlert(sessionId, alert, senders)),
  );
  const errors = results.flatMap((result) => (result.status === "rejected" ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${alerts.length} on-deck pushes failed`);
  }
}
