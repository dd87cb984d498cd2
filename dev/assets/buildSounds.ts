import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import sumBy from "lodash/sumBy";
import { WaveFile } from "wavefile";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/sounds");
const SAMPLE_RATE_HZ = 22_050;
const PEAK_SAMPLE = 0.95 * 0x7fff;
// A note that starts or stops abruptly produces a click.
const FADE_SECONDS = 0.008;

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
}

interface Sound {
  notes: Note[];
  /** The amplitude of each harmonic, starting with the fundamental. */
  harmonics: number[];
  decayPerSecond: number;
}

// File names are also Android resource names, which allow only a-z, 0-9 and underscores.
const SOUNDS: Record<string, Sound> = {
  // A rising major triad on a bell.
  "chime.wav": {
    harmonics: [1, 0.4, 0.12],
    decayPerSecond: 4.5,
    notes: [
      { frequencyHz: 880, startSeconds: 0, durationSeconds: 0.9 },
      { frequencyHz: 1108.7, startSeconds: 0.16, durationSeconds: 0.9 },
      { frequencyHz: 1318.5, startSeconds: 0.32, durationSeconds: 1 },
    ],
  },
  // Two short buzzer tones and a long one. Odd harmonics carry well from a phone speaker.
  "time_up.wav": {
    harmonics: [1, 0, 0.33, 0, 0.2],
    decayPerSecond: 0.6,
    notes: [
      { frequencyHz: 988, startSeconds: 0, durationSeconds: 0.16 },
      { frequencyHz: 988, startSeconds: 0.25, durationSeconds: 0.16 },
      { frequencyHz: 740, startSeconds: 0.5, durationSeconds: 0.6 },
    ],
  },
};

function getAmplitude(sound: Sound, note: Note, timeSeconds: number): number {
  const elapsed = timeSeconds - note.startSeconds;
  const remaining = note.durationSeconds - elapsed;
  if (elapsed < 0 || remaining < 0) return 0;
  const fade = Math.min(1, elapsed / FADE_SECONDS, remaining / FADE_SECONDS);
  const phase = 2 * Math.PI * note.frequencyHz * elapsed;
  const wave = sound.harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(phase * (index + 1)),
    0,
  );
  return fade * Math.exp(-sound.decayPerSecond * elapsed) * wave;
}

function synthesizeSamples(sound: Sound): number[] {
  const duration = Math.max(...sound.notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(duration * SAMPLE_RATE_HZ) }, (_, index) =>
    sumBy(sound.notes, (note) => getAmplitude(sound, note, index / SAMPLE_RATE_HZ)),
  );
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_SAMPLE));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, sound] of Object.entries(SOUNDS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, "16", synthesizeSamples(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), file.toBuffer());
}
