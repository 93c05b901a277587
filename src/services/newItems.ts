import { v4 as createUuid } from 'uuid';
import { findTopicData } from '../storage/queries';
import { getLeadingSortIndex, updateTopicData } from '../storage/updates';
import type {
  AudioFile,
  AudioItemFields,
  Library,
  TopicData,
} from '../types/library';
import type { Exemplar, Recording } from '../types/records';
import type { StagedAudio } from './audioFiles';
import type { ServiceContext } from './context';
import { UserError } from './errors';

type TranscriptFields = Pick<
  AudioItemFields,
  'transcriptStatus' | 'transcriptError' | 'transcriptId' | 'transcriptText'
>;

export function createInitialTranscriptFields({
  settings,
}: Library): TranscriptFields {
  return {
    transcriptStatus: settings.autoTranscribe ? 'pending' : 'none',
    transcriptError: null,
    transcriptId: null,
    transcriptText: '',
  };
}

export function createItemFields(
  { store, devices }: ServiceContext,
  topicId: string,
  audio: AudioFile,
): AudioItemFields {
  return {
    ...audio,
    ...createInitialTranscriptFields(store.getLibrary()),
    id: createUuid(),
    topicId,
    starred: false,
    starredAt: null,
    tagIds: [],
    sortIndex: 0,
    createdAt: devices.timer.getTime(),
  };
}

export function requireTopicData(library: Library, topicId: string): TopicData {
  const topicData = findTopicData(library, topicId);
  if (!topicData) {
    throw new UserError('This topic was deleted');
  }
  return topicData;
}

export function prependRecording(
  topicData: TopicData,
  recording: Recording,
): TopicData {
  const sortIndex = getLeadingSortIndex(topicData.recordings[0]);
  return {
    ...topicData,
    recordings: [{ ...recording, sortIndex }, ...topicData.recordings],
  };
}

/** Appends, so the first exemplar stays the default of Comparison. */
export function appendExemplar(
  topicData: TopicData,
  exemplar: Exemplar,
): TopicData {
  const sortIndex = (topicData.exemplars.at(-1)?.sortIndex ?? -1) + 1;
  return {
    ...topicData,
    exemplars: [...topicData.exemplars, { ...exemplar, sortIndex }],
  };
}

/** Commits `update` together with the new file. Rejects when the topic no longer exists. */
export function commitStagedAudio(
  { store }: ServiceContext,
  topicId: string,
  { file }: StagedAudio,
  update: (topicData: TopicData) => TopicData,
): Promise<void> {
  return store.commit(
    library => {
      requireTopicData(library, topicId);
      return updateTopicData(library, topicId, update);
    },
    { files: [file] },
  );
}
