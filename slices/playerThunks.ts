import { parseInput } from "@/engine/parseInput";
import { assertFeatureAllowed } from "@/engine/plan/limits";
import { createRecord, updateRecord } from "@/engine/records/writeRecord";
import { DEFAULT_PROFILE, profileSchema } from "@/engine/roster/profile";
import { RuleError } from "@/engine/RuleError";
import type { AppThunk } from "@/store";
import type { SessionCommand } from "@/types/commands";
import type { Player, PlayerId, PlayerProfile, SessionId } from "@/types/records";
import type { EngineContext, Plan } from "@/types/session";
import { createEngineContext, runCommand } from "./sessionThunks";
import { selectOwnerKey, selectWorkspace } from "./workspaceSelectors";
import { playersSaved } from "./workspaceSlice";

const MATCHING_FIELDS = ["skill", "gender", "externalRating"] as const;

/** After expiry a rating may be kept or cleared, but not entered. */
function parseProfile(input: PlayerProfile, plan: Plan, previous = DEFAULT_PROFILE): PlayerProfile {
  const profile = parseInput(profileSchema, input);
  for (const field of ["externalRating", "externalId"] as const) {
    if (profile[field] !== null && profile[field] !== previous[field]) {
      assertFeatureAllowed(plan, "externalRatings");
    }
  }
  return profile;
}

/** Saves new players and returns their ids in the order of `profiles`. */
export function createPlayers(profiles: PlayerProfile[]): AppThunk<PlayerId[]> {
  return (dispatch, getState, { createId }) => {
    const ownerKey = selectOwnerKey(getState());
    const { now, stamp, plan } = dispatch(createEngineContext(ownerKey));
    const players = profiles.map((profile) => {
      const fields = { ...parseProfile(profile, plan), createdAt: now, deletedAt: null };
      return createRecord(createId(), fields, stamp);
    });
    dispatch(playersSaved({ ownerKey, players, stamp }));
    return players.map((player) => player.id);
  };
}

/** If the free limit refuses the check-in, the player stays in saved players. */
export function addPlayerToSession(sessionId: SessionId, profile: PlayerProfile): AppThunk<void> {
  return (dispatch) => {
    const playerIds = dispatch(createPlayers([profile]));
    dispatch(runCommand(sessionId, { type: "setAttendance", playerIds, status: "checkedIn" }));
  };
}

function requirePlayer(context: EngineContext, playerId: PlayerId): Player {
  const player = context.players[playerId];
  if (!player) throw new RuleError("notFound", "That player hasn't synced to this device yet.");
  return player;
}

function runInPlayerSessions(playerId: PlayerId, command: SessionCommand): AppThunk<void> {
  return (dispatch, getState) => {
    for (const { session, sessionPlayers } of Object.values(selectWorkspace(getState()).sessions)) {
      if (session.endedAt === null && sessionPlayers[playerId]) {
        dispatch(runCommand(session.id, command));
      }
    }
  };
}

/** Saves the edits and carries them into every running session that has the player. */
export function editPlayers(
  edits: { playerId: PlayerId; profile: PlayerProfile }[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    const context = dispatch(createEngineContext(ownerKey));
    const changes = edits
      .map(({ playerId, profile }) => {
        const previous = requirePlayer(context, playerId);
        const fields = parseProfile(profile, context.plan, previous);
        return { previous, player: updateRecord(previous, fields, context.stamp) };
      })
      .filter(({ previous, player }) => player !== previous);
    dispatch(
      playersSaved({
        ownerKey,
        players: changes.map(({ player }) => player),
        stamp: context.stamp,
      }),
    );

    for (const { previous, player } of changes) {
      const shouldRebuildCards = MATCHING_FIELDS.some((field) => player[field] !== previous[field]);
      dispatch(
        runInPlayerSessions(player.id, {
          type: "refreshPlayer",
          playerId: player.id,
          shouldRebuildCards,
        }),
      );
    }
  };
}

/** A soft delete. A game in progress may finish, and every session keeps the name. */
export function deletePlayer(playerId: PlayerId): AppThunk<void> {
  return (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    const context = dispatch(createEngineContext(ownerKey));
    const player = updateRecord(
      requirePlayer(context, playerId),
      { deletedAt: context.now },
      context.stamp,
    );
    dispatch(playersSaved({ ownerKey, players: [player], stamp: context.stamp }));
    const commands: SessionCommand[] = [
      { type: "setAttendance", playerIds: [playerId], status: "checkedOut" },
      { type: "unlockPartners", playerId },
    ];
    for (const command of commands) dispatch(runInPlayerSessions(playerId, command));
  };
}
