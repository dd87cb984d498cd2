import { getDisplayNames } from "@/engine/roster/displayNames";
import { configureAudioSession } from "@/lib/sound";
import { speakText, stopSpeech } from "@/lib/speech";
import { preferencesChanged, selectPreferences } from "@/slices/preferencesSlice";
import type { AppThunk, RootState } from "@/store";
import type { MatchId, SessionId } from "@/types/records";

import { formatMatchCall, formatTimeUp } from "./announcementText";
import { selectCourtMatches, type CourtMatch } from "./courtMatches";
import { createSpeechQueue } from "./speechQueue";

interface Announcement {
  key: string;
  /** Evaluated just before speaking. Returns undefined for an announcement that is now stale. */
  selectText: (state: RootState) => string | undefined;
  isUrgent?: boolean;
  /** The organizer asked for it, so it is spoken even while the voice setting is off. */
  isRequested?: boolean;
}

const speechQueue = createSpeechQueue(speakText);

function enqueueAnnouncement({ key, selectText, isUrgent, isRequested }: Announcement): AppThunk {
  return (_dispatch, getState) => {
    const getUtterance = () => {
      const { isVoiceEnabled, voiceRate } = selectPreferences(getState());
      const text = selectText(getState());
      return text && (isVoiceEnabled || isRequested) ? { text, rate: voiceRate } : null;
    };
    configureAudioSession();
    speechQueue.enqueueLine({ key, getUtterance, isUrgent });
  };
}

function selectCourtMatch(state: RootState, key: string): CourtMatch | undefined {
  return selectCourtMatches(state).find((courtMatch) => courtMatch.key === key);
}

export function announceMatch({ key }: CourtMatch, { isRequested = false } = {}): AppThunk {
  const selectText = (state: RootState) => {
    const current = selectCourtMatch(state, key);
    if (!current) return undefined;
    const names = getDisplayNames(current.sessionState.sessionPlayers);
    return formatMatchCall(current.court.label, current.match, names);
  };
  return enqueueAnnouncement({ key: `call/${key}`, selectText, isRequested });
}

export function callMatchAgain(sessionId: SessionId, matchId: MatchId): AppThunk {
  return (dispatch, getState) => {
    const courtMatch = selectCourtMatches(getState()).find(
      ({ sessionState, match }) => sessionState.session.id === sessionId && match.id === matchId,
    );
    if (courtMatch) dispatch(announceMatch(courtMatch, { isRequested: true }));
  };
}

export function announceTimeUp({ key, court }: CourtMatch): AppThunk {
  return enqueueAnnouncement({
    key: `timeUp/${key}`,
    selectText: (state) => selectCourtMatch(state, key) && formatTimeUp([court.label]),
    isUrgent: true,
  });
}

/** Turning the voice on speaks a line, which doubles as a volume check. */
export function setVoiceEnabled(isVoiceEnabled: boolean): AppThunk {
  return (dispatch) => {
    dispatch(preferencesChanged({ isVoiceEnabled }));
    if (isVoiceEnabled) {
      dispatch(enqueueAnnouncement({ key: "voiceOn", selectText: () => "Announcements on" }));
    } else {
      stopSpeech();
    }
  };
}
