import isMatch from "lodash/isMatch";

import { assertFeatureAllowed, getPlayerLimit } from "@/engine/plan/limits";
import type { ImportRow } from "@/engine/roster/importPlan";
import { getNameKey } from "@/engine/roster/nameKey";
import { findNamesake, getNameTakenMessage, type KnownPlayers } from "@/engine/roster/playerSearch";
import { planRepeat } from "@/engine/roster/repeatSession";
import { RuleError } from "@/engine/RuleError";
import { getPresentCount, isPresent } from "@/engine/session/attendance";
import type { AppThunk, RootState } from "@/store";
import type { PlayerId, PlayerProfile, SessionId } from "@/types/records";

import { readSession } from "./archiveThunks";
import { selectPlan } from "./planSlice";
import { addPlayerToSession, createPlayers, editPlayers } from "./playerThunks";
import { createEngineContext, runCommand, startSession } from "./sessionThunks";
import {
  selectOwnerKey,
  selectPlayers,
  selectSavedPlayers,
  selectSession,
} from "./workspaceSelectors";

function selectKnownPlayers(state: RootState, sessionId: SessionId): KnownPlayers {
  return {
    savedPlayers: selectSavedPlayers(state),
    sessionPlayers: selectSession(state, sessionId)?.sessionPlayers ?? {},
  };
}

/** Checks in as many as the plan has room for, in list order, and then refuses the rest. */
export function checkInPlayers(sessionId: SessionId, playerIds: PlayerId[]): AppThunk<void> {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    const known = selectKnownPlayers(getState(), sessionId);
    const vacancyCount = Math.max(0, getPlayerLimit(plan) - getPresentCount(known));
    const absentIds = playerIds.filter((id) => !isPresent(known, id));
    const admittedIds = absentIds.slice(0, vacancyCount);
    if (admittedIds.length > 0) {
      dispatch(
        runCommand(sessionId, {
          type: "setAttendance",
          playerIds: admittedIds,
          status: "checkedIn",
        }),
      );
    }
    if (absentIds.length > vacancyCount) assertFeatureAllowed(plan, "extraPlayers");
  };
}

/** A name that matches a saved player means that player, unless they are already here. */
export function addPlayerByName(sessionId: SessionId, profile: PlayerProfile): AppThunk<void> {
  return (dispatch, getState) => {
    const known = selectKnownPlayers(getState(), sessionId);
    const namesake = findNamesake(profile.name, known);
    if (!namesake) {
      dispatch(addPlayerToSession(sessionId, profile));
    } else if (isPresent(known, namesake.id)) {
      throw new RuleError("invalidInput", getNameTakenMessage(namesake.name));
    } else {
      dispatch(
        editPlayers([{ playerId: namesake.id, profile: { ...profile, name: namesake.name } }]),
      );
      dispatch(checkInPlayers(sessionId, [namesake.id]));
    }
  };
}

/** Refuses a new name that another saved player has. */
export function savePlayerProfile(playerId: PlayerId, profile: PlayerProfile): AppThunk<void> {
  return (dispatch, getState) => {
    const savedPlayers = selectSavedPlayers(getState());
    const namesake = findNamesake(profile.name, { savedPlayers, sessionPlayers: {} });
    const currentName = selectPlayers(getState())[playerId]?.name ?? "";
    if (namesake && getNameKey(profile.name) !== getNameKey(currentName)) {
      throw new RuleError("invalidInput", getNameTakenMessage(namesake.name));
    }
    dispatch(editPlayers([{ playerId, profile }]));
  };
}

/** Saves the player of every row and returns their ids in list order. */
function saveImportedPlayers(rows: ImportRow[]): AppThunk<PlayerId[]> {
  return (dispatch) => {
    const newProfiles = rows.filter((row) => !row.savedPlayer).map(({ profile }) => profile);
    const newIds = dispatch(createPlayers(newProfiles));
    const edits = rows.flatMap(({ savedPlayer, profile: listedProfile }) => {
      if (!savedPlayer) return [];
      const profile = { ...listedProfile, name: savedPlayer.name };
      return isMatch(savedPlayer, profile) ? [] : { playerId: savedPlayer.id, profile };
    });
    dispatch(editPlayers(edits));
    return rows.flatMap(({ savedPlayer }) => savedPlayer?.id ?? newIds.splice(0, 1));
  };
}

/** Players past the free limit stay in saved players, and the thunk then throws its refusal. */
export function importPlayers(
  sessionId: SessionId,
  rows: ImportRow[],
  status: "checkedIn" | "checkedOut",
): AppThunk<void> {
  return (dispatch) => {
    const playerIds = dispatch(saveImportedPlayers(rows));
    if (status === "checkedIn") dispatch(checkInPlayers(sessionId, playerIds));
    else dispatch(runCommand(sessionId, { type: "setAttendance", playerIds, status }));
  };
}

/** Starts a session with the settings and players of an earlier one, and returns its id. */
export function repeatSession(previousId: SessionId): AppThunk<Promise<SessionId>> {
  return async (dispatch, getState) => {
    const previous = await dispatch(readSession(previousId));
    const context = dispatch(createEngineContext(selectOwnerKey(getState())));
    const { setup, checkedInIds, absentIds } = planRepeat(previous, context);
    const sessionId = dispatch(startSession(setup));
    dispatch(checkInPlayers(sessionId, checkedInIds));
    dispatch(
      runCommand(sessionId, { type: "setAttendance", playerIds: absentIds, status: "checkedOut" }),
    );
    return sessionId;
  };
}
