import { v4 as createUuid } from 'uuid';
import { encodeWav } from '../audio/wav';
import type { StagedFile } from '../storage/persistence';
import { findById } from '../storage/queries';
import { mergeChanged, updateById, updateTopicData } from '../storage/updates';
import { splitWords } from '../text/tokens';
import { findWordRuns } from '../text/wordMatching';
import type { TimedWord } from '../types/audio';
import type { RecordReference, TopicData } from '../types/library';
import type { Exemplar, FocusSegment, SegmentClip } from '../types/records';
import { stageAudioFile } from './audioFiles';
import type { ServiceContext } from './context';
import { requireTopicData } from './newItems';
import { findTakeSentenceIndex, listSentences } from './takeSentence';
import { withTemporaryDirectory } from './temporaryFiles';
import { loadItemWords } from './transcription/transcripts';

const CLIP_PADDING_MS = 150;
/** Keeps the hiss that tells "s" from "th", which the analysis rate cuts off. */
const CLIP_SAMPLE_RATE = 44100;

/** A run of the words of a take or an exemplar. */
export interface WordSelection {
  source: RecordReference;
  words: TimedWord[];
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

interface StagedClip {
  exemplar: Exemplar;
  clip: SegmentClip;
  files: StagedFile[];
}

function listTexts(words: TimedWord[]): string[] {
  return words.map(({ text }) => text);
}

export function getSelectedText({
  words,
  startIndex,
  endIndex,
}: WordSelection): string {
  return listTexts(words.slice(startIndex, endIndex)).join(' ');
}

/** Returns the words of the segment within `words`: the same occurrence if there is one, else the first. */
export function findSegmentWords(
  words: TimedWord[],
  segment: FocusSegment,
): TimedWord[] {
  const runs = findWordRuns(listTexts(words), splitWords(segment.words));
  const run = runs.at(segment.occurrenceIndex) ?? runs.at(0);
  return run ? words.slice(run.startIndex, run.endIndex) : [];
}

/** Returns the transcribed exemplars that `segment` has no clip from yet. */
export function listUncutExemplars(
  { exemplars }: TopicData,
  { clips }: FocusSegment,
): Exemplar[] {
  return exemplars.filter(
    ({ id, transcriptStatus }) =>
      transcriptStatus === 'done' &&
      !clips.some(({ exemplarId }) => exemplarId === id),
  );
}

async function cutClip(
  context: ServiceContext,
  segment: FocusSegment,
  exemplar: Exemplar,
  directory: string,
): Promise<StagedClip> {
  const { decoder, fileSystem } = context.devices;
  const exemplarId = exemplar.id;
  const exemplarWords = await loadItemWords(context, exemplar);
  const words = findSegmentWords(exemplarWords?.words ?? [], segment);
  if (words.length === 0) {
    return { exemplar, clip: { status: 'no_match', exemplarId }, files: [] };
  }
  const range = {
    startMs: Math.max(0, words[0].startMs - CLIP_PADDING_MS),
    endMs: Math.min(
      exemplar.durationMs,
      words[words.length - 1].endMs + CLIP_PADDING_MS,
    ),
  };
  const samples = await decoder.decodeRange(
    context.store.resolvePath(exemplar.filePath),
    range,
    CLIP_SAMPLE_RATE,
  );
  const path = `${directory}/${exemplarId}.wav`;
  await fileSystem.writeBytes(path, encodeWav(samples, CLIP_SAMPLE_RATE));
  const { audio, file } = await stageAudioFile(context, path, 'wav');
  const clip = { ...audio, ...range, status: 'ok' as const, exemplarId };
  return { exemplar, clip, files: [file] };
}

/** Adds the clips whose exemplar was not deleted, regenerated or cut by another call meanwhile. */
function addClips(
  topicData: TopicData,
  segmentId: string,
  stagedClips: StagedClip[],
): TopicData {
  const segments = updateById(topicData.segments, segmentId, segment => {
    const uncutExemplars = listUncutExemplars(topicData, segment);
    const clips = stagedClips
      .filter(
        ({ exemplar }) =>
          findById(uncutExemplars, exemplar.id)?.filePath === exemplar.filePath,
      )
      .map(({ clip }) => clip);
    return clips.length > 0 ? { clips: [...segment.clips, ...clips] } : {};
  });
  return mergeChanged(topicData, { segments });
}

/** Cuts the missing clips of `segment`, and commits them together with the result of `prepareTopic`. */
function commitClips(
  context: ServiceContext,
  segment: FocusSegment,
  prepareTopic: (topicData: TopicData) => TopicData,
): Promise<void> {
  const { store, devices } = context;
  const { topicId, id } = segment;
  const topicData = requireTopicData(store.getLibrary(), topicId);
  return withTemporaryDirectory(devices.fileSystem, async directory => {
    const stagedClips: StagedClip[] = [];
    for (const exemplar of listUncutExemplars(topicData, segment)) {
      stagedClips.push(await cutClip(context, segment, exemplar, directory));
    }
    await store.commit(
      library =>
        updateTopicData(library, topicId, current =>
          addClips(prepareTopic(current), id, stagedClips),
        ),
      { files: stagedClips.flatMap(({ files }) => files) },
    );
  });
}

/** Counts from the start of the topic text, as an exemplar does, also in a take of one sentence. */
function getOccurrenceIndex(
  { topic, recordings }: TopicData,
  selection: WordSelection,
): number {
  const phraseWords = splitWords(getSelectedText(selection));
  const take = findById(recordings, selection.source.id);
  const sentenceIndex = take && findTakeSentenceIndex(topic, take);
  const earlierWords = listSentences(topic)
    .slice(0, sentenceIndex ?? 0)
    .flatMap(splitWords);
  return findWordRuns(
    [...earlierWords, ...listTexts(selection.words)],
    phraseWords,
  ).filter(run => run.startIndex < earlierWords.length + selection.startIndex)
    .length;
}

function findSameSegment(
  { segments }: TopicData,
  { words, occurrenceIndex }: FocusSegment,
): FocusSegment | undefined {
  return segments.find(
    segment =>
      segment.words === words && segment.occurrenceIndex === occurrenceIndex,
  );
}

/** Returns the id of the segment for the selected words. An existing one is reused, so attempts stay together. */
export async function startFocus(
  context: ServiceContext,
  selection: WordSelection,
): Promise<string> {
  const { source, words, startIndex, endIndex } = selection;
  const topicData = requireTopicData(
    context.store.getLibrary(),
    source.topicId,
  );
  const candidate: FocusSegment = {
    id: createUuid(),
    topicId: source.topicId,
    words: getSelectedText(selection),
    occurrenceIndex: getOccurrenceIndex(topicData, selection),
    sourceOwnerId: source.id,
    sourceStartMs: words[startIndex].startMs,
    sourceEndMs: words[endIndex - 1].endMs,
    clips: [],
    attempts: [],
    nextAttemptNumber: 1,
    createdAt: context.devices.timer.getTime(),
  };
  let segment = findSameSegment(topicData, candidate) ?? candidate;
  await commitClips(context, segment, current => {
    // Another call may have added or deleted the segment while the clips were cut.
    const existing = findSameSegment(current, candidate);
    segment = existing ?? candidate;
    return existing
      ? current
      : { ...current, segments: [candidate, ...current.segments] };
  });
  return segment.id;
}

/** Cuts every segment of the topic from the exemplars that were added or transcribed after it. */
export async function updateSegments(
  context: ServiceContext,
  topicId: string,
): Promise<void> {
  const { segments } = requireTopicData(context.store.getLibrary(), topicId);
  for (const segment of segments) {
    await commitClips(context, segment, topicData => topicData);
  }
}
