import type { FileSystem } from '../../src/types/fileDevices';
import type { Tts, Voice } from '../../src/types/speechDevices';
import { createAudioBytes } from '../fixtures/audio';
import { synthesizeText } from '../fixtures/synthesizeText';

const VOICE_PITCHES_HZ = [200, 110];

export interface FakeTts extends Tts {
  voices: Voice[];
  requests: { text: string; voiceId: string; rate: number }[];
}

export function createFakeTts(fileSystem: FileSystem): FakeTts {
  const tts: FakeTts = {
    voices: [
      { id: 'voice-samantha', name: 'Samantha', locale: 'en-US' },
      { id: 'voice-daniel', name: 'Daniel', locale: 'en-GB' },
    ],
    requests: [],

    listVoices: async () => [...tts.voices],

    async synthesizeSpeech(text, voiceId, rate, outputPath) {
      tts.requests.push({ text, voiceId, rate });
      const voiceIndex = tts.voices.findIndex(voice => voice.id === voiceId);
      if (voiceIndex < 0) {
        throw new Error(`voiceId (${voiceId}) is not an installed voice`);
      }
      const pitchHz = VOICE_PITCHES_HZ[voiceIndex % VOICE_PITCHES_HZ.length];
      await fileSystem.writeBytes(
        outputPath,
        createAudioBytes(synthesizeText(text, rate, pitchHz), 'wav'),
      );
    },
  };
  return tts;
}
