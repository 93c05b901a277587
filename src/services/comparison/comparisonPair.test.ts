import { launchServices } from '../../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { toggleItemStar } from '../items';
import { editTopic } from '../topics';
import {
  findPairExcerpt,
  resolveComparisonPair,
  type ComparisonChoice,
} from './comparisonPair';

/** Records one take per entry: of that sentence, or of the whole text for null. */
async function setUpTakes(sentenceIndexes: (number | null)[]) {
  const services = await launchServices();
  const topicId = await addTopic(services, { text: 'Sit down. Thank you.' });
  const takes = [];
  for (const sentenceIndex of sentenceIndexes) {
    takes.push(await addTake(services, topicId, undefined, { sentenceIndex }));
  }
  const resolvePair = (choice: ComparisonChoice = {}) =>
    resolveComparisonPair(getTopicData(services, topicId), choice);
  return { services, topicId, takes, resolvePair };
}

test('defaults to the latest take', async () => {
  const { resolvePair } = await setUpTakes([null, null]);
  expect(resolvePair().take?.name).toBe('Take 2');
});

test('prefers the latest starred take to a later one', async () => {
  const { services, takes, resolvePair } = await setUpTakes([null, null, null]);
  await toggleItemStar(services, takes[1]);
  await toggleItemStar(services, takes[0]);
  expect(resolvePair().take?.name).toBe('Take 2');
});

test('defaults to the first exemplar', async () => {
  const { services, topicId, resolvePair } = await setUpTakes([]);
  const { id } = await addExemplar(services, topicId);
  await addExemplar(services, topicId);
  expect(resolvePair().exemplar?.id).toBe(id);
});

test('opens on the sentence of the default take', async () => {
  const { resolvePair } = await setUpTakes([null, 1]);
  expect(resolvePair().sentenceIndex).toBe(1);
});

test.each([0, null])(
  'never pairs a take of sentence 1 with sentenceIndex %s',
  async sentenceIndex => {
    const { takes, resolvePair } = await setUpTakes([1]);
    const pair = resolvePair({ takeId: takes[0].id, sentenceIndex });
    expect(pair.take).toBeUndefined();
  },
);

test('cuts a sentence out of a take of the whole text', async () => {
  const { takes, resolvePair } = await setUpTakes([null]);
  const words = ['Sit', 'down', 'thank', 'you'].map((text, index) => ({
    text,
    startMs: index * 300,
    endMs: (index + 1) * 300,
  }));
  const pair = resolvePair({ sentenceIndex: 1 });
  expect(findPairExcerpt(pair, takes[0], words)?.range).toEqual({
    startMs: 480,
    endMs: 1320,
  });
});

function editText(
  { services, topicId }: Awaited<ReturnType<typeof setUpTakes>>,
  text: string,
) {
  return editTopic(services, topicId, {
    title: 'Weather',
    text,
    ipa: '',
    tagIds: [],
  });
}

test('keeps a take with its sentence when only punctuation is edited', async () => {
  const fixture = await setUpTakes([1]);
  await editText(fixture, 'Hello. Sit down. Thank you!');
  expect(fixture.resolvePair().sentenceIndex).toBe(2);
});

test('does not default to a take whose sentence was edited away', async () => {
  const fixture = await setUpTakes([null, 1]);
  await editText(fixture, 'Sit down. Good night.');
  expect(fixture.resolvePair().take?.name).toBe('Take 1');
});

test('keeps a take of a repeated sentence with its own occurrence', async () => {
  const fixture = await setUpTakes([]);
  await editText(fixture, 'Sit down. Thank you. Sit down.');
  await addTake(fixture.services, fixture.topicId, undefined, {
    sentenceIndex: 2,
  });
  expect(fixture.resolvePair().sentenceIndex).toBe(2);
});
