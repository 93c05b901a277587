import { v4 as createUuid } from 'uuid';
import { getIntendedText, isExemplar } from '../../storage/queries';
import type { TimedWord } from '../../types/audio';
import type { AudioItem } from '../../types/library';
import type { Transcript } from '../../types/records';
import type { ServiceContext } from '../context';
import { requireTopicData } from '../newItems';
import { recognizeAudio } from '../recognition/recognizeAudio';
import { withTemporaryDirectory } from '../temporaryFiles';
import type { TimingEstimator } from './timingEstimator';
import {
  EstimationError,
  getTranscriptError,
  isRecognizerMissing,
} from './transcriptFailure';

interface FoundWords {
  words: (TimedWord & { confidence?: number | null })[];
  isEstimated: boolean;
}

async function findWords(
  { devices, store }: ServiceContext,
  estimator: TimingEstimator,
  item: AudioItem,
  signal: AbortSignal,
): Promise<FoundWords> {
  const recognition = await withTemporaryDirectory(
    devices.fileSystem,
    temporaryDirectory =>
      recognizeAudio(devices, {
        path: store.resolvePath(item.filePath),
        durationMs: item.durationMs,
        temporaryDirectory,
        signal,
      }),
  ).catch(error => {
    const { estimateTimings } = store.getLibrary().settings;
    if (estimateTimings && isRecognizerMissing(getTranscriptError(error))) {
      return null;
    }
    throw error;
  });
  if (recognition?.kind === 'timed') {
    return { words: recognition.words, isEstimated: false };
  }

  const text =
    recognition?.text ??
    getIntendedText(requireTopicData(store.getLibrary(), item.topicId), item);
  const estimate = await estimator.estimateTimings(item, text, signal);
  // Recognized text was heard, so a poor alignment does not put it in doubt.
  if (!recognition && estimate?.matchQuality === 'mismatch') {
    throw new EstimationError('text_mismatch', 'matchQuality is "mismatch"');
  }
  return { words: estimate?.words ?? [], isEstimated: true };
}

/** Recognizes the words of `item`, estimating their timings where the recognizer gives none. */
export async function createTranscript(
  context: ServiceContext,
  estimator: TimingEstimator,
  item: AudioItem,
  signal: AbortSignal,
): Promise<Transcript> {
  const { words, isEstimated } = await findWords(
    context,
    estimator,
    item,
    signal,
  );
  return {
    id: createUuid(),
    ownerId: item.id,
    ownerType: isExemplar(item) ? 'exemplar' : 'recording',
    words: words.map(({ text, startMs, endMs, confidence = null }, index) => ({
      index,
      text,
      startMs: Math.round(startMs),
      endMs: Math.round(endMs),
      confidence,
    })),
    isEstimated,
    locale: 'en-US',
    createdAt: context.devices.timer.getTime(),
  };
}
