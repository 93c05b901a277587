import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import {
  getLeadingSortIndex,
  mergeChanged,
  moveElement,
  updateTopicData,
} from '../storage/updates';
import { TopicInputSchema, type TopicInput } from '../types/inputs';
import type { Library } from '../types/library';
import type { Topic } from '../types/records';
import type { ServiceContext } from './context';

function parseTopicInput(
  input: TopicInput,
): Pick<Topic, 'title' | 'text' | 'ipa' | 'tagIds'> {
  const { ipa, ...fields } = v.parse(TopicInputSchema, input);
  return { ...fields, ipa: ipa || null };
}

/** Adds the topic at the top of the list, and returns its id. */
export async function createTopic(
  { store, devices }: ServiceContext,
  input: TopicInput,
  id: string = createUuid(),
): Promise<string> {
  const fields = parseTopicInput(input);
  const createdAt = devices.timer.getTime();
  await store.commit(library => {
    const topic: Topic = {
      ...fields,
      id,
      favorite: false,
      sortIndex: getLeadingSortIndex(library.topics[0]?.topic),
      nextTakeNumber: 1,
      createdAt,
      updatedAt: createdAt,
      lastPracticedAt: null,
    };
    const topicData = { topic, recordings: [], exemplars: [], segments: [] };
    return { ...library, topics: [topicData, ...library.topics] };
  });
  return id;
}

function updateTopic(
  library: Library,
  topicId: string,
  getChanges: (topic: Topic) => Partial<Topic>,
): Library {
  return updateTopicData(library, topicId, topicData => ({
    ...topicData,
    topic: { ...topicData.topic, ...getChanges(topicData.topic) },
  }));
}

export async function editTopic(
  { store, devices }: ServiceContext,
  topicId: string,
  input: TopicInput,
): Promise<void> {
  const changes = {
    ...parseTopicInput(input),
    updatedAt: devices.timer.getTime(),
  };
  await store.commit(library => updateTopic(library, topicId, () => changes));
}

export function toggleTopicFavorite(
  { store }: ServiceContext,
  topicId: string,
): Promise<void> {
  return store.commit(library =>
    updateTopic(library, topicId, ({ favorite }) => ({ favorite: !favorite })),
  );
}

/** Moves a topic to the position of `targetId`. */
export function moveTopic(
  { store }: ServiceContext,
  topicId: string,
  targetId: string,
): Promise<void> {
  return store.commit(library => {
    const ids = library.topics.map(({ topic }) => topic.id);
    const topics = moveElement(
      library.topics,
      ids.indexOf(topicId),
      ids.indexOf(targetId),
    ).map((topicData, sortIndex) =>
      mergeChanged(topicData, {
        topic: mergeChanged(topicData.topic, { sortIndex }),
      }),
    );
    return { ...library, topics };
  });
}
