import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import memoize from "lodash/memoize";
import noop from "lodash/noop";
import once from "lodash/once";

const SOUND_SOURCES = {
  chime: require("../assets/sounds/chime.wav") as number,
  timeUp: require("../assets/sounds/time_up.wav") as number,
};

type SoundName = keyof typeof SOUND_SOURCES;

/** Lets sounds and speech play over music and with the iOS silent switch on. */
export const configureAudioSession = once(() => {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
});

// A player is reused, because Safari grants autoplay to each audio element separately.
const getPlayer = memoize((name: SoundName) => {
  configureAudioSession();
  // Without `keepAudioSessionActive`, the end of a sound cuts off speech on iOS.
  const player = createAudioPlayer(SOUND_SOURCES[name], { keepAudioSessionActive: true });
  // A browser never retries a failed download, so the next call needs a new player.
  player.addListener("playbackStatusUpdate", ({ error }) => {
    if (error) getPlayer.cache.delete(name);
  });
  return player;
});

async function playFromStart(name: SoundName) {
  const player = getPlayer(name);
  // A finished player stays at the end of its sound, where iOS pauses it again at once.
  await player.seekTo(0);
  player.muted = false;
  player.play();
}

/** Loads a sound ahead of time, so that `playSound` starts without a delay. */
export function loadSound(name: SoundName): void {
  getPlayer(name);
}

export function playSound(name: SoundName): void {
  // iOS throws when the audio session is unavailable, as during a call. Every alert is also visual.
  playFromStart(name).catch(noop);
}

/**
 * Plays a sound muted so that a browser allows it later without a gesture. Must be called inside a
 * press handler, before any `await`.
 */
export function unlockSound(name: SoundName): void {
  const player = getPlayer(name);
  player.muted = true;
  player.play();
}
