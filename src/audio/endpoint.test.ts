import fc from 'fast-check';
import { createSilence } from '../../test/fixtures/audio';
import {
  addNoise,
  applyGain,
  createNoise,
  padWithSilence,
  synthesizeSpeech,
} from '../../test/fixtures/syntheticSpeech';
import { concatenateArrays } from './arrays';
import { createEndpointDetector, type EndpointState } from './endpoint';
import { convertSamplesToMs } from './sampleTime';

const PHRASE_MS = 1440;
const phrase = synthesizeSpeech(
  ['ai', 'sou', 'es', 'sa'].map(text => ({ text })),
).samples;

/** Returns the time at which each state was first reported. */
function detectStates(
  samples: Float32Array,
  expectedSpeechMs = PHRASE_MS,
  bufferLength = 800,
): Partial<Record<EndpointState, number>> {
  const detector = createEndpointDetector({ expectedSpeechMs });
  const timesMs: Partial<Record<EndpointState, number>> = {};
  for (let start = 0; start < samples.length; start += bufferLength) {
    const state = detector.pushSamples(
      samples.subarray(start, start + bufferLength),
    );
    timesMs[state] ??= convertSamplesToMs(start + bufferLength);
  }
  return timesMs;
}

function expectEndAfter(
  endedMs: number | undefined,
  speechEndMs: number,
  maxDelayMs = 1500,
): void {
  expect(endedMs).toBeGreaterThan(speechEndMs);
  expect(endedMs).toBeLessThanOrEqual(speechEndMs + maxDelayMs);
}

function joinPhrases(pauseMs: number): Float32Array {
  return addNoise(
    concatenateArrays([
      phrase,
      createSilence(pauseMs),
      phrase,
      createSilence(3000),
    ]),
    -55,
  );
}

test('ends within 1.5 s of the speech at any buffer size, start time and noise level', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 2000 }),
      fc.nat(8000),
      fc.integer({ min: -80, max: -40 }),
      (bufferLength, leadingMs, noiseDb) => {
        const samples = addNoise(
          padWithSilence(phrase, leadingMs, 2000),
          noiseDb,
        );
        const { speaking, ended } = detectStates(
          samples,
          PHRASE_MS,
          bufferLength,
        );
        expect(speaking).toBeGreaterThan(leadingMs);
        expectEndAfter(ended, leadingMs + PHRASE_MS);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  [
    'starts in the first buffer',
    addNoise(padWithSilence(phrase, 0, 2000), -40),
  ],
  ['is quiet', addNoise(padWithSilence(applyGain(phrase, -30), 0, 2000), -80)],
  ['is followed by digital silence', padWithSilence(phrase, 0, 2000)],
])('ends after speech that %s', (_name, samples) => {
  expectEndAfter(detectStates(samples).ended, PHRASE_MS);
});

test('ends within 1.5 s of an utterance that is faster than the exemplar', () => {
  expectEndAfter(
    detectStates(padWithSilence(phrase, 0, 3000), 1.7 * PHRASE_MS).ended,
    PHRASE_MS,
  );
});

test('survives a 1 s hesitation after the expected length', () => {
  expectEndAfter(detectStates(joinPhrases(1000)).ended, 2 * PHRASE_MS + 1000);
});

test('survives a 2 s hesitation while much of the text remains', () => {
  expectEndAfter(
    detectStates(joinPhrases(2000), 2 * PHRASE_MS).ended,
    2 * PHRASE_MS + 2000,
  );
});

test('ends an abandoned utterance within 3 s', () => {
  expectEndAfter(
    detectStates(padWithSilence(phrase, 0, 4000), 6000).ended,
    PHRASE_MS,
    3000,
  );
});

test('does not end during speech that is longer than the history', () => {
  const passage = concatenateArrays(Array(10).fill(phrase));
  const samples = addNoise(padWithSilence(passage, 0, 3000), -45);
  expectEndAfter(
    detectStates(samples, 10 * PHRASE_MS).ended,
    10 * PHRASE_MS,
    3000,
  );
});

test.each([
  ['digital silence', createSilence(4000)],
  ['steady noise', createNoise(4000, -30)],
  ['noise after startup zeros', padWithSilence(createNoise(4000, -40), 500, 0)],
  ['a click', addNoise(padWithSilence(createNoise(20, -6), 1000, 3000), -60)],
  [
    'a faint rustle',
    addNoise(padWithSilence(createNoise(300, -52), 1000, 3000), -65),
  ],
])('keeps waiting through %s', (_name, samples) => {
  expect(Object.keys(detectStates(samples))).toEqual(['waiting']);
});

test('stays ended when speech resumes', () => {
  const detector = createEndpointDetector({ expectedSpeechMs: PHRASE_MS });
  detector.pushSamples(padWithSilence(phrase, 0, 2000));
  expect(detector.pushSamples(phrase)).toBe('ended');
});
