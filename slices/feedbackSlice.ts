import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Callables } from "@/types/cloud";

import { accountDeleted, signedOut } from "./accountSlice";

export type Feedback = Callables["sendFeedback"]["request"];

interface FeedbackState {
  /** The unsent text of the form, kept when the organizer leaves Help. */
  draft: string;
  /** Messages that the server has not confirmed, oldest first. */
  outbox: Feedback[];
}

const initialState: FeedbackState = { draft: "", outbox: [] };

export const feedbackSlice = createSlice({
  name: "feedback",
  initialState,
  reducers: {
    feedbackDraftChanged(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
    feedbackQueued(state, action: PayloadAction<Feedback>) {
      state.outbox.push(action.payload);
      state.draft = "";
    },
    feedbackSent(state, { payload }: PayloadAction<Feedback>) {
      state.outbox = state.outbox.filter(({ id }) => id !== payload.id);
    },
    /** Moves the message back into the form, so that its text is not lost. */
    feedbackRefused(state, { payload }: PayloadAction<Feedback>) {
      state.outbox = state.outbox.filter(({ id }) => id !== payload.id);
      state.draft = `${payload.message}\n\n${state.draft}`.trim();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountDeleted, () => initialState)
      .addCase(signedOut, (state) => ({ ...state, draft: "" })),
  selectors: {
    selectFeedbackDraft: (state) => state.draft,
    selectFeedbackOutbox: (state) => state.outbox,
  },
});

export const { feedbackDraftChanged, feedbackQueued, feedbackSent, feedbackRefused } =
  feedbackSlice.actions;
export const { selectFeedbackDraft, selectFeedbackOutbox } = feedbackSlice.selectors;
