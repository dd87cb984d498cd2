import { createLiveSnapshot } from "@/dev/sessionFixtures";
import { parseSnapshot } from "@/engine/link/boardSchemas";

/** The `joinSession` snapshot of a session driver's current state. */
export const createSnapshot = ({ state, now }) => createLiveSnapshot(state, now);

export const createBoard = (driver) => parseSnapshot(createSnapshot(driver));
