import {
  alignRecording,
  alignWords,
  encodeReference,
  type EncodedReference,
} from '../../audio/alignment';
import { concatenateWords } from '../../audio/wordReference';
import { createPromiseCache } from '../../cache/promiseCache';
import { splitWords } from '../../text/tokens';
import {
  MAX_WHOLE_DECODE_MS,
  type MatchQuality,
  type TimedWord,
} from '../../types/audio';
import { MAX_TEXT_LENGTH } from '../../types/inputs';
import type { AudioFile } from '../../types/library';
import { decodeForAnalysis } from '../audioFiles';
import type { ServiceContext } from '../context';
import { withTemporaryDirectory } from '../temporaryFiles';
import {
  NORMAL_SPEECH_RATE,
  resolveVoice,
  synthesizeWithTimeout,
} from '../voices';
import { EstimationError } from './transcriptFailure';

/** About 50 KB each, and enough for the distinct words of the longest text. */
const CACHED_WORD_COUNT = 300;
/** Up to 3 MB each. Consecutive takes nearly always share their text. */
const CACHED_REFERENCE_COUNT = 2;
/** Twice the longest topic text, and the input limit of Android's synthesizer. */
const MAX_ESTIMATED_TEXT_LENGTH = 2 * MAX_TEXT_LENGTH;

export interface TimingEstimator {
  /** Returns null when `audio` holds no speech or `text` no words. */
  estimateTimings(
    audio: AudioFile,
    text: string,
    signal: AbortSignal,
  ): Promise<{ words: TimedWord[]; matchQuality: MatchQuality } | null>;
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('signal was aborted');
  }
}

/**
 * Finds word timings without a recognizer. Words synthesized one by one have
 * exact boundaries. Alignment carries those to a natural reading by the same
 * voice, and from there to the recording.
 */
export function createTimingEstimator(
  context: ServiceContext,
): TimingEstimator {
  const { devices, store } = context;
  const loadWordSamples = createPromiseCache<Float32Array>({
    maxCount: CACHED_WORD_COUNT,
  });
  const loadReference = createPromiseCache<EncodedReference | null>({
    maxCount: CACHED_REFERENCE_COUNT,
  });

  function synthesizeSamples(
    text: string,
    voiceId: string,
  ): Promise<Float32Array> {
    return withTemporaryDirectory(devices.fileSystem, async directory => {
      const path = `${directory}/speech.wav`;
      await synthesizeWithTimeout(
        devices,
        { text, voiceId, rate: NORMAL_SPEECH_RATE },
        path,
      );
      const endMs = await devices.decoder.getDurationMs(path);
      return decodeForAnalysis(context, path, { startMs: 0, endMs });
    });
  }

  async function createReference(
    text: string,
    voiceId: string,
    signal: AbortSignal,
  ): Promise<EncodedReference | null> {
    const wordAudio: { text: string; samples: Float32Array }[] = [];
    for (const word of splitWords(text)) {
      assertNotAborted(signal);
      const samples = await loadWordSamples(`${voiceId} ${word}`, () =>
        synthesizeSamples(word, voiceId),
      );
      wordAudio.push({ text: word, samples });
    }
    const wordByWord = concatenateWords(wordAudio);
    const samples = await synthesizeSamples(text, voiceId);
    assertNotAborted(signal);
    const alignment = await alignWords(wordByWord, samples);
    return encodeReference(
      alignment ? { samples, words: alignment.words } : wordByWord,
    );
  }

  return {
    async estimateTimings({ filePath, durationMs }, text, signal) {
      if (
        durationMs > MAX_WHOLE_DECODE_MS ||
        text.length >= MAX_ESTIMATED_TEXT_LENGTH
      ) {
        throw new EstimationError(
          'too_long',
          `durationMs (${durationMs}) or text.length (${text.length}) is over the limit`,
        );
      }
      if (splitWords(text).length === 0) {
        return null;
      }
      const voice = await resolveVoice(context, null).catch(error => {
        throw new EstimationError('no_voice', String(error));
      });
      const reference = await loadReference(`${voice.id} ${text}`, () =>
        createReference(text, voice.id, signal),
      );
      const samples = await decodeForAnalysis(
        context,
        store.resolvePath(filePath),
        { startMs: 0, endMs: durationMs },
      );
      assertNotAborted(signal);
      return reference && alignRecording(reference, samples);
    },
  };
}
