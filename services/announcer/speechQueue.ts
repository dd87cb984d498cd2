interface SpeechLine {
  /** A line is ignored while another with the same key is queued or being spoken. */
  key: string;
  /** Called when the line reaches the front. Returning null drops the line as stale. */
  getUtterance: () => { text: string; rate: number } | null;
  /** Goes ahead of every queued line that is not urgent. */
  isUrgent?: boolean;
}

/** Speaks lines one at a time. `speakText` must resolve when its utterance has ended. */
export function createSpeechQueue(speakText: (text: string, rate: number) => Promise<void>) {
  const pendingLines: SpeechLine[] = [];
  let currentLine: SpeechLine | undefined;

  async function speakPendingLines() {
    for (currentLine = pendingLines.shift(); currentLine; currentLine = pendingLines.shift()) {
      const utterance = currentLine.getUtterance();
      if (utterance) await speakText(utterance.text, utterance.rate);
    }
  }

  function enqueueLine(line: SpeechLine): void {
    if ([currentLine, ...pendingLines].some((other) => other?.key === line.key)) return;
    const index = line.isUrgent
      ? pendingLines.filter((other) => other.isUrgent).length
      : pendingLines.length;
    pendingLines.splice(index, 0, line);
    if (!currentLine) void speakPendingLines();
  }

  return { enqueueLine };
}
