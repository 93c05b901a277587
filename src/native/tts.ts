import { Platform } from 'react-native';
import { NativeSynthesizer } from 'sayback-native';
import type { Tts, Voice } from '../types/speechDevices';
import { awaitOutputFile } from './outputFile';

interface NativeVoice {
  id: string;
  name: string | null;
  locale: string;
  quality: number;
}

/** Some Android engines use three-letter language codes. */
const ENGLISH_LOCALE = /^eng?(-|$)/;
const PREFERRED_LOCALE = 'en-US';

/** These iOS voices share the default quality but sound robotic. */
const ELOQUENCE_ID_PREFIX = 'com.apple.eloquence.';

/** The iOS scale is not linear: 0.25, 0.5 and 0.75 are about 0.5x, 1x and 2x. */
function toPlatformRate(rate: number): number {
  if (Platform.OS !== 'ios') {
    return rate;
  }
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 4;
}

function getQuality({ id, quality }: NativeVoice): number {
  return id.startsWith(ELOQUENCE_ID_PREFIX) ? 0 : quality;
}

function compareVoices(first: NativeVoice, second: NativeVoice): number {
  return (
    getQuality(second) - getQuality(first) ||
    Number(second.locale === PREFERRED_LOCALE) -
      Number(first.locale === PREFERRED_LOCALE) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Android's voices have only ids such as "en-us-x-sfg-local", so they are numbered. */
function toVoice({ id, name, locale }: NativeVoice, index: number): Voice {
  return { id, name: name ?? `Voice ${index + 1}`, locale };
}

export const tts: Tts = {
  async listVoices() {
    const voices: NativeVoice[] = JSON.parse(
      await NativeSynthesizer.listVoices(),
    );
    return voices
      .filter(voice => ENGLISH_LOCALE.test(voice.locale))
      .sort(compareVoices)
      .map(toVoice);
  },

  synthesizeSpeech: (text, voiceId, rate, outputPath) =>
    awaitOutputFile(
      outputPath,
      NativeSynthesizer.synthesizeSpeech(
        text,
        voiceId,
        toPlatformRate(rate),
        outputPath,
      ),
    ),
};
