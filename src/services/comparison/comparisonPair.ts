import {
  findById,
  findLatest,
  isExemplar,
  listTakes,
} from '../../storage/queries';
import { findSentenceRanges } from '../../text/sentences';
import type { TimedWord, TimeRange } from '../../types/audio';
import type { AudioItem, TopicData } from '../../types/library';
import type { Exemplar, Recording, Topic } from '../../types/records';
import type { Excerpt } from '../playback/programs';
import {
  findTakeSentence,
  findTakeSentenceIndex,
  listSentences,
  type TakeSentence,
} from '../takeSentence';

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
  topic: Topic;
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

/** A take of one sentence is only ever paired with that sentence. */
export function resolveComparisonPair(
  topicData: TopicData,
  choice: ComparisonChoice,
): ComparisonPair {
  const { topic } = topicData;
  const sentences = listSentences(topic).length > 1 ? listSentences(topic) : [];
  const takes = listTakes(topicData);
  const chosenTake = findById(takes, choice.takeId ?? null);
  const preferredTake = chosenTake ?? findDefaultTake(takes);
  const requestedIndex =
    choice.sentenceIndex === undefined && preferredTake
      ? findTakeSentenceIndex(topic, preferredTake)
      : choice.sentenceIndex ?? null;
  const sentenceIndex =
    requestedIndex !== null && requestedIndex < sentences.length
      ? requestedIndex
      : null;

  const listTakesOf = (sentence: TakeSentence | null): Recording[] =>
    takes.filter(take => findTakeSentence(topic, take) === sentence);
  const wholeTakes = listTakesOf('whole_text');
  const sentenceTakes = listTakesOf(sentenceIndex);
  // A take of an edited sentence belongs nowhere, so it shows only when the learner picks it.
  const isChosenTakeEligible =
    chosenTake &&
    [sentenceIndex ?? 'edited', 'whole_text'].includes(
      findTakeSentence(topic, chosenTake),
    );
  return {
    topic,
    sentences,
    sentenceIndex,
    take:
      (isChosenTakeEligible ? chosenTake : undefined) ??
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
  { topic, sentences, sentenceIndex }: ComparisonPair,
  item: AudioItem,
  words: TimedWord[],
): Excerpt | null {
  if (
    sentenceIndex === null ||
    (!isExemplar(item) && findTakeSentence(topic, item) === sentenceIndex)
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
