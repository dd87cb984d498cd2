import type { FirebaseConnection } from "@/lib/firebase/types";
import { deleteExportFiles } from "@/services/export/shareFile";
import { accountDeleted, signedOut, type AccountUser } from "@/slices/accountSlice";
import { deleteAllData, deleteWorkspace } from "@/slices/archiveThunks";
import { storeEntitlementReceived } from "@/slices/planSlice";
import type { AppThunk } from "@/store";

import { loadAccountClient } from "./loadAccountClient";

/** Opens the local workspace. The account's workspace stays on the device, hidden. */
export function signOut(firebase: FirebaseConnection | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Dispatched first, so that sync stops before its requests start to be refused.
    dispatch(signedOut());
    if (firebase) await (await loadAccountClient(firebase)).signOut();
  };
}

/** Removes the device's copy only after the server has confirmed the deletion. */
export function deleteAccount(
  firebase: FirebaseConnection,
  { uid, email }: AccountUser,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const accountClient = await loadAccountClient(firebase);
    await accountClient.deleteAccount({ email, password });
    dispatch(accountDeleted());
    await Promise.all([accountClient.signOut(), dispatch(deleteWorkspace(uid))]);
    deleteExportFiles();
  };
}

/** Signs out first, or sync would download the account's data again. */
export function deleteDeviceData(firebase: FirebaseConnection | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, plan } = getState();
    if (account.user) await dispatch(signOut(firebase));
    await dispatch(deleteAllData());
    // The subscription belongs to the store account, so it outlives the app's data.
    if (plan.storeEntitlement) dispatch(storeEntitlementReceived(plan.storeEntitlement));
    deleteExportFiles();
  };
}
