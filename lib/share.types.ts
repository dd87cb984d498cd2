export interface ShareContent {
  title: string;
  /** A link goes in here too, because Android's share sheet has no URL field. */
  message: string;
}

/** `copied` means that there is no share sheet, so the caller must tell the user what happened. */
export type ShareOutcome = "shared" | "dismissed" | "copied";
