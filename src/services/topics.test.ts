import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addTake,
  addTopic,
  getTopicData,
} from '../../test/support/seedLibrary';
import { editTopic, moveTopic } from './topics';

let services: TestServices;

beforeEach(async () => {
  services = await launchServices();
});

const listTopics = () =>
  services.store.getLibrary().topics.map(({ topic }) => topic);

test('adds a topic on top, trimmed, and with null for a blank IPA', async () => {
  await addTopic(services);
  await addTopic(services, { title: ' Travel ', ipa: ' ' });
  expect(listTopics()).toMatchObject([
    { title: 'Travel', ipa: null },
    { title: 'Weather' },
  ]);
});

test.each([
  [{ title: ' ' }, 'Enter a title'],
  [{ title: 'a'.repeat(81) }, 'Use at most 80 characters'],
  [{ text: '' }, 'Enter the text you want to practice'],
  [{ text: 'a'.repeat(2001) }, 'Use at most 2,000 characters'],
  [{ ipa: 'ə'.repeat(2001) }, 'Use at most 2,000 characters'],
])('refuses invalid input, case %#', async (input, message) => {
  await expect(addTopic(services, input)).rejects.toThrow(message);
});

test('counts an emoji as one character', async () => {
  await addTopic(services, { title: '😀'.repeat(80) });
  expect(listTopics()).toHaveLength(1);
});

test('keeps the takes and their numbering through an edit', async () => {
  const topicId = await addTopic(services);
  const take = await addTake(services, topicId);
  await editTopic(services, topicId, {
    title: 'Cold',
    text: 'Brr',
    ipa: '',
    tagIds: [],
  });
  expect(getTopicData(services, topicId)).toMatchObject({
    topic: { title: 'Cold', text: 'Brr', nextTakeNumber: 2 },
    recordings: [take],
  });
});

test('moves a topic, with contiguous sortIndex values', async () => {
  const ids = [
    await addTopic(services),
    await addTopic(services),
    await addTopic(services),
  ];
  await moveTopic(services, ids[2], ids[0]);
  services = await relaunchServices(services);
  expect(listTopics()).toMatchObject(
    [ids[1], ids[0], ids[2]].map((id, sortIndex) => ({ id, sortIndex })),
  );
});
