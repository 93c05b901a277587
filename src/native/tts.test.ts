import '../../test/native/mockLibraries';
import { Platform } from 'react-native';
import { NativeSynthesizer } from '../../test/native/mockSaybackNative';
import { tts } from './tts';

type VoiceRow = [
  id: string,
  name: string | null,
  locale: string,
  quality: number,
];

async function listVoiceNames(rows: VoiceRow[]): Promise<string[]> {
  const voices = rows.map(([id, name, locale, quality]) => ({
    id,
    name,
    locale,
    quality,
  }));
  NativeSynthesizer.listVoices.mockResolvedValueOnce(JSON.stringify(voices));
  return (await tts.listVoices()).map(voice => voice.name);
}

test('lists English voices by quality, with US English first and Eloquence last', async () => {
  const names = await listVoiceNames([
    ['com.apple.eloquence.en-US.Eddy', 'Eddy', 'en-US', 1],
    ['daniel', 'Daniel', 'en-GB', 1],
    ['thomas', 'Thomas', 'fr-FR', 3],
    ['samantha', 'Samantha', 'en-US', 1],
    ['karen', 'Karen', 'en-AU', 2],
  ]);
  expect(names).toEqual(['Karen', 'Samantha', 'Daniel', 'Eddy']);
});

test('numbers the voices that have no display name', async () => {
  const names = await listVoiceNames([
    ['en-us-x-sfg-local', null, 'en-US', 400],
    ['eng-gbr-f00', null, 'eng-GBR', 400],
  ]);
  expect(names).toEqual(['Voice 1', 'Voice 2']);
});

test.each([
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 1.25, 0.5625],
  ['android', 0.75, 0.75],
] as const)(
  'on %s, passes the rate %d as %d',
  async (platform, rate, expectedRate) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await tts.synthesizeSpeech('Hello', 'voice', rate, '/speech.wav');
    expect(NativeSynthesizer.synthesizeSpeech).toHaveBeenCalledWith(
      'Hello',
      'voice',
      expectedRate,
      '/speech.wav',
    );
  },
);
