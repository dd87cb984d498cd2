import type { SessionSummary } from "@/types/session";
import { formatDate } from "@/utils/dates";

function describeMatchesInPlay(matchCount: number): string {
  return matchCount === 1
    ? "1 match is still in play. It will end with no result."
    : `${matchCount} matches are still in play. They will end with no result.`;
}

function describePrunedSessions(sessions: SessionSummary[]): string {
  const labels = sessions.map(({ name, startedAt }) => `“${name}” from ${formatDate(startedAt)}`);
  return `The free plan keeps one past session, so this deletes ${labels.join(" and ")}.`;
}

/** The confirmation's text: what ending the session does, then everything that it would lose. */
export function getEndSessionMessage(matchCount: number, prunedSessions: SessionSummary[]): string {
  const paragraphs = ["The courts and the queue close. This session's results are kept."];
  if (matchCount > 0) paragraphs.push(describeMatchesInPlay(matchCount));
  if (prunedSessions.length > 0) paragraphs.push(describePrunedSessions(prunedSessions));
  return paragraphs.join("\n\n");
}
