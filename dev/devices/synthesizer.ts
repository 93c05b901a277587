import type { EspeakWorker } from '@echogarden/espeak-ng-emscripten';
import { ANALYSIS_SAMPLE_RATE } from '../../src/types/audio';
import { type MonoAudio, resampleAudio } from '../../test/fakes/audioFile';
import { concatenateSamples, createSilence } from '../../test/fixtures/audio';

const NORMAL_WORDS_PER_MINUTE = 155;
const INT16_RANGE = 32768;

const LEARNER_VOICE = 'en-us+m3';
const LEARNER_GAIN = 0.6;
const LEARNER_PAUSE_MS = 650;

let workerPromise: Promise<EspeakWorker> | undefined;

/** Loaded on first use, because its voice data is 24 MB. */
async function loadWorker(): Promise<EspeakWorker> {
  const espeak = await import('@echogarden/espeak-ng-emscripten');
  const { eSpeakNGWorker } = await espeak.default();
  return new eSpeakNGWorker();
}

/** `voiceName` is an eSpeak language, optionally with a variant, such as "en-us+f3". */
export async function synthesizeAudio(
  text: string,
  voiceName: string,
  rate: number,
): Promise<MonoAudio> {
  const worker = await (workerPromise ??= loadWorker());
  if (worker.set_voice(voiceName) !== 0) {
    throw new Error(`voiceName (${voiceName}) is not an eSpeak voice`);
  }
  worker.set_rate(NORMAL_WORDS_PER_MINUTE * rate);
  const parts: Float32Array[] = [];
  worker.synthesize(text, samples => {
    parts.push(new Float32Array(samples).map(sample => sample / INT16_RANGE));
    return false;
  });
  return {
    samples: concatenateSamples(...parts),
    sampleRate: worker.get_samplerate(),
  };
}

/** Returns what a microphone would capture of a learner reading `text`, at 16 kHz. */
export async function synthesizeReading(
  text: string,
  rate = 0.9,
): Promise<Float32Array> {
  const audio = await synthesizeAudio(text, LEARNER_VOICE, rate);
  const speech = resampleAudio(audio, ANALYSIS_SAMPLE_RATE);
  const pause = createSilence(LEARNER_PAUSE_MS);
  return concatenateSamples(pause, speech, pause).map(
    sample => sample * LEARNER_GAIN,
  );
}
