import type { FileSystem } from '../../src/types/fileDevices';
import type { Tts, Voice } from '../../src/types/speechDevices';
import { encodeAudioFile } from '../../test/fakes/audioFile';
import { synthesizeAudio } from './synthesizer';

/** Each id is an eSpeak voice name. */
const VOICES: Voice[] = [
  { id: 'en-us+f3', name: 'Samantha', locale: 'en-US' },
  { id: 'en', name: 'Daniel', locale: 'en-GB' },
  { id: 'en-us', name: 'Aaron', locale: 'en-US' },
  { id: 'en-gb-x-rp+f2', name: 'Martha', locale: 'en-GB' },
  { id: 'en-029+f4', name: 'Alicia', locale: 'en-JM' },
];

export function createBrowserTts(fileSystem: FileSystem): Tts {
  return {
    listVoices: async () => VOICES,

    async synthesizeSpeech(text, voiceId, rate, outputPath) {
      const audio = await synthesizeAudio(text, voiceId, rate);
      await fileSystem.writeBytes(outputPath, encodeAudioFile(audio, 'wav'));
    },
  };
}
