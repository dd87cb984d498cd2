import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Callables } from "@/types/cloud";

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
    feedbackDequeued(state, { payload: id }: PayloadAction<string>) {
      state.outbox = state.outbox.filter((feedback) => feedback.id !== id);
    },
    feedbackCleared: () => initialState,
  },
  selectors: {
    selectFeedbackDraft: (state) => state.draft,
    selectFeedbackOutbox: (state) => state.outbox,
  },
});

export const { feedbackDraftChanged, feedbackQueued, feedbackDequeued, feedbackCleared } =
  feedbackSlice.actions;
export const { selectFeedbackDraft, selectFeedbackOutbox } = feedbackSlice.selectors;
