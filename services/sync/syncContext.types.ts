import type { Timestamp } from "@/types/records";

import type { CloudStore } from "./cloudStore.types";
import type { LocalStore } from "./localStore";

export interface SyncContext {
  local: LocalStore;
  cloud: CloudStore;
  now(): Timestamp;
  /** Called once per sync of a session in which a repair moved or dropped a match. */
  onRepair(): void;
}
