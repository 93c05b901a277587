import {
  findById,
  findLatest,
  isExemplar,
  listTakes,
} from '../../storage/queries';
import { findSentenceRanges, splitSentences } from '../../text/sentences';
import type { TimedWord, TimeRange } from '../../types/audio';
import type { AudioItem, TopicData } from '../../types/library';
import type { Exemplar, Recording } from '../../types/records';
import type { Excerpt } from '../playback/programs';

/** Keeps the first and last sounds of a sentence, which word timings often cut. */
const SENTENCE_PADDING_MS = 120;

/** What the learner picked. An absent field takes its default. */
export interface ComparisonChoice {
  takeId?: string;
  exemplarId?: string;
  /** Null is the whole text. By default it follows the take. */
  sentenceIndex?: number | null;
}

export interface ComparisonPair {
  take: Recording | undefined;
  exemplar: Exemplar | undefined;
  /** Empty for a text of one sentence. */
  sentences: string[];
  sentenceIndex: number | null;
}

function findDefaultTake(takes: Recording[]): Recording | undefined {
  return (
    findLatest(takes.filter(({ starred }) => starred)) ?? findLatest(takes)
  );
}

/** Returns null for a take of the whole text, or of a sentence that was since edited. */
export function findSentenceIndex(
  sentences: string[],
  { sentenceText }: Recording,
): number | null {
  const index = sentenceText === null ? -1 : sentences.indexOf(sentenceText);
  return index < 0 ? null : index;
}

/** A take of one sentence is only ever paired with that sentence. */
export function resolveComparisonPair(
  topicData: TopicData,
  choice: ComparisonChoice,
): ComparisonPair {
  const allSentences = splitSentences(topicData.topic.text);
  const sentences = allSentences.length > 1 ? allSentences : [];
  const takes = listTakes(topicData);
  const chosenTake = findById(takes, choice.takeId ?? null);
  const preferredTake = chosenTake ?? findDefaultTake(takes);
  const requestedIndex =
    choice.sentenceIndex === undefined && preferredTake
      ? findSentenceIndex(sentences, preferredTake)
      : choice.sentenceIndex ?? null;
  const sentenceIndex =
    requestedIndex !== null && requestedIndex < sentences.length
      ? requestedIndex
      : null;

  const wholeTakes = takes.filter(
    take => findSentenceIndex(sentences, take) === null,
  );
  const sentenceTakes =
    sentenceIndex === null
      ? []
      : takes.filter(take => take.sentenceText === sentences[sentenceIndex]);
  return {
    sentences,
    sentenceIndex,
    take:
      [...sentenceTakes, ...wholeTakes].find(take => take === chosenTake) ??
      findDefaultTake(sentenceTakes) ??
      findDefaultTake(wholeTakes),
    exemplar:
      findById(topicData.exemplars, choice.exemplarId ?? null) ??
      topicData.exemplars.at(0),
  };
}

export function padRange(
  { startMs, endMs }: TimeRange,
  paddingMs: number,
  durationMs: number,
): TimeRange {
  return {
    startMs: Math.max(0, startMs - paddingMs),
    endMs: Math.min(durationMs, endMs + paddingMs),
  };
}

/** Returns the part of `item` that the pair covers, or null when its `words` do not locate the sentence. */
export function findPairExcerpt(
  { sentences, sentenceIndex }: ComparisonPair,
  item: AudioItem,
  words: TimedWord[],
): Excerpt | null {
  if (
    sentenceIndex === null ||
    (!isExemplar(item) && item.sentenceText === sentences[sentenceIndex])
  ) {
    return { audio: item };
  }
  const range = findSentenceRanges(sentences, words)[sentenceIndex];
  return (
    range && {
      audio: item,
      range: padRange(range, SENTENCE_PADDING_MS, item.durationMs),
    }
  );
}
