import { createSilence } from '../../../test/fixtures/audio';
import {
  padWithSilence,
  synthesizeSpeech,
} from '../../../test/fixtures/syntheticSpeech';
import { launchServices } from '../../../test/support/launchServices';
import {
  addImportedExemplar,
  addTake,
  addTopic,
} from '../../../test/support/seedLibrary';
import { analyzeComparison, getWordsPerMinute, shiftRange } from './analysis';

const EXEMPLAR_OFFSET_MS = 1000;

function synthesizePhrase(lastWordPitchHz: [number, number]) {
  return synthesizeSpeech([
    { text: 'sea' },
    { text: 'ifo' },
    { text: 'aue', durationMs: 500, pitchHz: lastWordPitchHz },
  ]);
}

/** The exemplar falls on its last word, and is compared from 1 s into its file. */
async function setUpAnalysis(takeSamples: Float32Array) {
  const services = await launchServices();
  const topicId = await addTopic(services);
  const { samples, words } = synthesizePhrase([180, 110]);
  const exemplar = await addImportedExemplar(
    services,
    topicId,
    padWithSilence(samples, EXEMPLAR_OFFSET_MS, 0),
  );
  const take = await addTake(services, topicId, takeSamples);
  const range = { startMs: EXEMPLAR_OFFSET_MS, endMs: exemplar.durationMs };
  const fileWords = words.map(word => shiftRange(word, EXEMPLAR_OFFSET_MS));
  const analyze = (audio = take) =>
    analyzeComparison(
      services,
      { audio },
      { audio: exemplar, range },
      fileWords,
    );
  const { decoder } = services.devices;
  return { services, topicId, decoder, take, fileWords, analyze };
}

test('reports a rise where the exemplar falls', async () => {
  const { analyze } = await setUpAnalysis(synthesizePhrase([110, 180]).samples);
  expect(await analyze()).toMatchObject({
    observation: {
      kind: 'pitch_direction',
      wordIndex: 2,
      takeDirection: 'rise',
    },
  });
});

test('gives word ranges as positions in the file, not in the excerpt', async () => {
  const { analyze, fileWords } = await setUpAnalysis(
    synthesizePhrase([180, 110]).samples,
  );
  expect(await analyze()).toMatchObject({
    words: fileWords.map(({ startMs, endMs }) => ({
      exemplarRange: { startMs, endMs },
    })),
  });
});

test('decodes nothing for a pair that it has analyzed', async () => {
  const { analyze, decoder } = await setUpAnalysis(
    synthesizePhrase([180, 110]).samples,
  );
  await analyze();
  const decodeCount = decoder.decodedRanges.length;
  await analyze();
  expect(decoder.decodedRanges).toHaveLength(decodeCount);
});

test('decodes only the take when it has analyzed the exemplar', async () => {
  const { samples } = synthesizePhrase([180, 110]);
  const { services, topicId, analyze, decoder } = await setUpAnalysis(samples);
  await analyze();
  const secondTake = await addTake(services, topicId, samples);
  const decodeCount = decoder.decodedRanges.length;
  await analyze(secondTake);
  expect(decoder.decodedRanges).toHaveLength(decodeCount + 1);
});

test('reports a silent take as having no speech', async () => {
  const { analyze } = await setUpAnalysis(createSilence(1500));
  expect(await analyze()).toEqual({ status: 'no_speech' });
});

test('refuses a take over 5 minutes', async () => {
  const { analyze, take } = await setUpAnalysis(createSilence(1500));
  expect(await analyze({ ...take, durationMs: 300001 })).toEqual({
    status: 'too_long',
  });
});

test('measures the pace from the first word to the last', () => {
  const ranges = [
    { startMs: 1000, endMs: 1400 },
    { startMs: 1600, endMs: 2000 },
  ];
  expect(getWordsPerMinute(ranges)).toBe(120);
});
