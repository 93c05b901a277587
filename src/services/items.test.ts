import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  getTopicData,
} from '../../test/support/seedLibrary';
import { moveItem, renameItem, toggleItemStar } from './items';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

const getTopic = () => getTopicData(services, topicId);

test.each([
  [0, 2, ['Take 2', 'Take 1', 'Take 3']],
  [2, 0, ['Take 1', 'Take 3', 'Take 2']],
])(
  'moves a take from index %i to %i, with contiguous sortIndex values',
  async (fromIndex, toIndex, names) => {
    for (let count = 0; count < 3; count++) {
      await addTake(services, topicId);
    }
    const { recordings } = getTopic();
    await moveItem(services, recordings[fromIndex], recordings[toIndex].id);
    services = await relaunchServices(services);
    expect(getTopic().recordings).toMatchObject(
      names.map((name, sortIndex) => ({ name, sortIndex })),
    );
  },
);

test('moves an exemplar', async () => {
  const first = await addExemplar(services, topicId);
  const second = await addExemplar(services, topicId);
  await moveItem(services, second, first.id);
  expect(getTopic().exemplars.map(({ id }) => id)).toEqual([
    second.id,
    first.id,
  ]);
});

test('does not move a take to the position of an exemplar', async () => {
  const take = await addTake(services, topicId);
  const exemplar = await addExemplar(services, topicId);
  const topicData = getTopic();
  await moveItem(services, take, exemplar.id);
  expect(getTopic()).toBe(topicData);
});

test('records when a take was starred, until it is unstarred', async () => {
  const take = await addTake(services, topicId);
  await toggleItemStar(services, take);
  expect(getTopic().recordings[0]).toMatchObject({
    starred: true,
    starredAt: services.devices.timer.getTime(),
  });
  await toggleItemStar(services, take);
  expect(getTopic().recordings[0]).toMatchObject({
    starred: false,
    starredAt: null,
  });
});

test('refuses a blank name', async () => {
  await expect(
    renameItem(services, await addTake(services, topicId), '  '),
  ).rejects.toThrow('Enter a name');
});
