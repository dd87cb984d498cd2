import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface AccountUser {
  uid: string;
  email: string;
}

export interface AccountState {
  user: AccountUser | null;
  /** Firebase no longer holds a sign-in for `user`. The workspace stays open and sync pauses. */
  isSignInExpired: boolean;
}

const initialState: AccountState = { user: null, isSignInExpired: false };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<AccountUser>) {
      state.user = action.payload;
      state.isSignInExpired = false;
    },
    signedOut: () => initialState,
    accountDeleted: () => initialState,
    /** The payload is the uid that Firebase Authentication reports, or null. */
    authUserReported(state, action: PayloadAction<string | null>) {
      state.isSignInExpired = state.user !== null && state.user.uid !== action.payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignInExpired: (state) => state.isSignInExpired,
  },
});

export const { signedIn, signedOut, accountDeleted, authUserReported } = accountSlice.actions;
export const { selectUser, selectIsSignInExpired } = accountSlice.selectors;
