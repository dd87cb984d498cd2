import { buildExportFile, type ExportRequest } from "@/engine/export/buildExportFile";
import { readSession } from "@/slices/archiveThunks";
import { createEngineContext } from "@/slices/sessionThunks";
import { selectOwnerKey } from "@/slices/workspaceSelectors";
import type { AppThunk } from "@/store";
import type { SessionId } from "@/types/records";

import { shareTextFile } from "./shareFile";

/** Opens the share sheet with the session's file, or downloads the file in a browser. */
export function exportSession(
  sessionId: SessionId,
  request: ExportRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const context = dispatch(createEngineContext(selectOwnerKey(getState())));
    const state = await dispatch(readSession(sessionId));
    await shareTextFile(buildExportFile(state, request, context));
  };
}
