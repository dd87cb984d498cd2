import { assertFeatureAllowed } from "@/engine/plan/limits";
import type { EngineContext, SessionState } from "@/types/session";

import { exportCsv } from "./exportCsv";
import { exportDupr, type DuprScoreType } from "./exportDupr";
import { exportJson } from "./exportJson";
import { getFileBaseName } from "./fileName";

export type ExportRequest =
  { format: "csv" | "json" } | { format: "dupr"; scoreType: DuprScoreType };

export interface ExportFile {
  baseName: string;
  extension: "csv" | "json";
  text: string;
}

/** Throws a RuleError if `context.plan` does not include exports. */
export function buildExportFile(
  state: SessionState,
  request: ExportRequest,
  context: EngineContext,
): ExportFile {
  assertFeatureAllowed(context.plan, "export");
  const baseName = getFileBaseName(state.session);
  switch (request.format) {
    case "csv":
      return { baseName, extension: "csv", text: exportCsv(state) };
    case "json":
      return { baseName, extension: "json", text: exportJson(state, context) };
    case "dupr":
      return {
        baseName: `${baseName}-dupr`,
        extension: "csv",
        text: exportDupr(state, context.players, request.scoreType),
      };
  }
}
