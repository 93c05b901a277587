import { createSilence } from '../../test/fixtures/audio';
import {
  padWithSilence,
  synthesizeSpeech,
} from '../../test/fixtures/syntheticSpeech';
import { alignWords } from './alignment';
import { convertSamplesToMs } from './sampleTime';
import { concatenateWords } from './wordReference';

function synthesizeWord(text: string) {
  const { samples } = synthesizeSpeech([{ text, durationMs: 300 }]);
  return { text, samples: padWithSilence(samples, 200, 400) };
}

test('removes the padding of each word and joins the words without gaps', () => {
  const { samples, words } = concatenateWords(
    ['sai', 'ous'].map(synthesizeWord),
  );
  expect(words).toEqual([
    { text: 'sai', startMs: 0, endMs: 300 },
    { text: 'ous', startMs: 300, endMs: 600 },
  ]);
  expect(convertSamplesToMs(samples.length)).toBe(600);
});

test.each([0, 500])(
  'yields an alignable reference when a word is %d ms of silence',
  async silenceMs => {
    const reference = concatenateWords([
      synthesizeWord('sai'),
      { text: '—', samples: createSilence(silenceMs) },
      synthesizeWord('ous'),
    ]);
    const reading = synthesizeSpeech([{ text: 'sai' }, { text: 'ous' }]);
    const alignment = await alignWords(
      reference,
      padWithSilence(reading.samples, 300, 300),
    );
    expect(alignment?.words.map(({ text }) => text)).toEqual([
      'sai',
      '—',
      'ous',
    ]);
    expect(alignment?.matchQuality).toBe('aligned');
  },
);
