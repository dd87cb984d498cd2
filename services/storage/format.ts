import mapValues from "lodash/mapValues";
import * as v from "valibot";
import type { SessionState } from "@/types/session";

type StoredObject = Record<string, unknown>;

/** Upgrades stored data by one version. `migrateSession` also runs on archive files. */
export interface Migration {
  migrateRoot?: (root: StoredObject) => StoredObject;
  migrateSession?: (session: StoredObject) => StoredObject;
}

/** The entry at index n upgrades version n + 1, so adding an entry raises the format version. */
export const MIGRATIONS: Migration[] = [];

export function getFormatVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

export class NewerFormatError extends Error {}

// Only the structure is validated, so that one invalid field cannot make a session unreadable.
const objectSchema = v.looseObject({});
const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const sessionFileSchema = v.object({ version: versionSchema, state: objectSchema });
const sessionSchema = v.looseObject({
  session: v.looseObject({ id: v.string() }),
  sessionPlayers: objectSchema,
  courts: objectSchema,
  partnerLocks: objectSchema,
  liveMatches: objectSchema,
  pastMatches: v.array(v.unknown()),
  discardedMatches: objectSchema,
  cloud: objectSchema,
});
const versionedRootSchema = v.looseObject({ _persist: v.looseObject({ version: versionSchema }) });
const rootSchema = v.looseObject({
  workspaces: v.record(v.string(), v.looseObject({ sessions: v.record(v.string(), objectSchema) })),
});

function getPendingMigrations(version: number, migrations: Migration[]): Migration[] {
  const supportedVersion = getFormatVersion(migrations);
  if (version > supportedVersion) {
    throw new NewerFormatError(`Stored format version ${version} exceeds ${supportedVersion}`);
  }
  return migrations.slice(version - 1);
}

function migrateSession(stored: StoredObject, pending: Migration[]): SessionState {
  const session = pending.reduce((data, step) => step.migrateSession?.(data) ?? data, stored);
  v.assert(sessionSchema, session);
  return session as unknown as SessionState;
}

/** Returns the persisted store in the current format, or throws. */
export function migrateStoredRoot(stored: unknown, migrations: Migration[]): StoredObject {
  v.assert(versionedRootSchema, stored);
  const pending = getPendingMigrations(stored._persist.version, migrations);
  const root = pending.reduce<StoredObject>(
    (data, step) => step.migrateRoot?.(data) ?? data,
    stored,
  );
  v.assert(rootSchema, root);
  const workspaces = mapValues(root.workspaces, (workspace) => ({
    ...workspace,
    sessions: mapValues(workspace.sessions, (session) => migrateSession(session, pending)),
  }));
  return { ...root, workspaces };
}

export function serializeSessionFile(state: SessionState, migrations: Migration[]): string {
  return JSON.stringify({ version: getFormatVersion(migrations), state });
}

export function parseSessionFile(text: string, migrations: Migration[]): SessionState {
  const { version, state } = v.parse(sessionFileSchema, JSON.parse(text));
  return migrateSession(state, getPendingMigrations(version, migrations));
}
