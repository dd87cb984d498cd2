import keyBy from "lodash/keyBy";

import { createStamp } from "@/engine/records/stamp";
import { createRecord } from "@/engine/records/writeRecord";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { applyCommand } from "@/engine/session/applyCommand";
import { createSession } from "@/engine/session/createSession";
import type { SessionCommand } from "@/types/commands";
import type { Player } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { SECOND_MS } from "@/utils/time";

import type { Night } from "./night";

const START_TIME = Date.UTC(2027, 0, 1, 18);
const DEVICE_ID = "simulator";

function createPlayers(night: Night, stamp: string): Record<string, Player> {
  const players = night.players.map(({ id, skill, gender }) => {
    const profile = { ...DEFAULT_PROFILE, name: id, skill, gender };
    return createRecord(id, { ...profile, createdAt: START_TIME, deletedAt: null }, stamp);
  });
  return keyBy(players, (player) => player.id);
}

/** A paid session on a simulated clock, changed only through `applyCommand`. */
export class SessionDriver {
  state: SessionState;
  context: EngineContext;

  constructor(night: Night) {
    const stamp = createStamp(START_TIME, "", DEVICE_ID);
    this.context = { now: START_TIME, stamp, plan: "pro", players: createPlayers(night, stamp) };
    const settings = { name: "Simulation", mode: night.mode, targetScore: 11, matchMinutes: null };
    this.state = createSession(
      { id: "simulation", shareCode: "00000000", settings, courtCount: night.courts },
      this.context,
    );
  }

  runCommand(command: SessionCommand, elapsedSeconds: number): void {
    const now = START_TIME + elapsedSeconds * SECOND_MS;
    this.context = { ...this.context, now, stamp: createStamp(now, this.context.stamp, DEVICE_ID) };
    this.state = applyCommand(this.state, command, this.context);
  }
}
