import { memoize, times } from 'lodash-es';
import { createSeededRandom } from './seededRandom';

export const SAMPLE_RATE_HZ = 12000;

const STEPS_PER_CHORD = 8;
const CHORD_COUNT = 4;
const STEP_COUNT = STEPS_PER_CHORD * CHORD_COUNT;
const ATTACK_SAMPLE_COUNT = 60;
// Each duration divides the 30 s of a preview.
const LOOP_DURATIONS_SECONDS = [6, 7.5, 10];
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const TRIAD_DEGREES = [0, 2, 4];
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 5, 3, 4],
  [1, 4, 0, 5],
  [3, 4, 2, 5],
  [0, 2, 3, 3],
  [5, 4, 3, 4],
  [3, 0, 1, 5],
];
const ARPEGGIOS = [
  [0, 4, 7, 4],
  [0, 2, 4, 7],
  [4, 2, 0, 2],
  [0, 7, 4, 2],
];
const BASS_STEP_PATTERNS = [
  [0, 4],
  [0, 3, 6],
  [0, 6],
];

/** Returns one second of a plucked tone; `pitch` is a MIDI note number. */
const renderNote = memoize(pitch => {
  const phaseIncrement = (2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12)) / SAMPLE_RATE_HZ;
  const samples = new Float32Array(SAMPLE_RATE_HZ);
  for (let index = 0; index < samples.length; index += 1) {
    const decay = (1 - index / samples.length) ** 3;
    const phase = index * phaseIncrement;
    const attack = Math.min(1, index / ATTACK_SAMPLE_COUNT);
    // Frequency modulation that fades with the note gives an electric-piano timbre.
    samples[index] = attack * decay * Math.sin(phase + 1.1 * decay * Math.sin(phase));
  }
  return samples;
});

function composeNotes(random) {
  const tonicPitch = random.getInteger(53, 62);
  const arpeggio = random.pickItem(ARPEGGIOS);
  const bassSteps = random.pickItem(BASS_STEP_PATTERNS);
  const motif = times(STEPS_PER_CHORD, step => ({
    step,
    degree: random.pickItem(TRIAD_DEGREES) + 7,
  })).filter(({ step }) => step === 0 || random.getBoolean(0.5));

  return random.pickItem(PROGRESSIONS).flatMap((rootDegree, chordIndex) => {
    const createNote = (step, degreeAboveRoot, gain) => {
      const degree = rootDegree + degreeAboveRoot;
      const octave = Math.floor(degree / 7);
      const pitch = tonicPitch + 12 * octave + MAJOR_SCALE[degree - 7 * octave];
      return { step: chordIndex * STEPS_PER_CHORD + step, pitch, gain };
    };
    return [
      ...bassSteps.map(step => createNote(step, -7, 0.26)),
      ...arpeggio.map((degree, index) => createNote(index * 2 + 1, degree, 0.15)),
      ...motif.map(({ step, degree }) => createNote(step, degree, 0.22)),
    ];
  });
}

/** Returns a seamless four-chord loop with bass and melody, as samples from -1 to 1. */
export function synthesizeLoop(seed) {
  const random = createSeededRandom(seed);
  const sampleCount = random.pickItem(LOOP_DURATIONS_SECONDS) * SAMPLE_RATE_HZ;
  const samples = new Float32Array(sampleCount);
  for (const { step, pitch, gain } of composeNotes(random)) {
    const noteSamples = renderNote(pitch);
    const startIndex = Math.round((step * sampleCount) / STEP_COUNT);
    for (let index = 0; index < SAMPLE_RATE_HZ; index += 1) {
      samples[(startIndex + index) % sampleCount] += gain * noteSamples[index];
    }
  }
  return samples;
}
