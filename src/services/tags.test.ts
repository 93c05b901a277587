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
import { TAG_COLORS } from '../types/records';
import { UserError } from './errors';
import { setItemTags } from './items';
import {
  createTag,
  deleteTag,
  editTag,
  findOrCreateTag,
  listTagUsage,
} from './tags';

let services: TestServices;

beforeEach(async () => {
  services = await launchServices();
});

function getTags() {
  return services.store.getLibrary().tags;
}

/** Puts two tags on a topic, its take and its exemplar. */
async function addTaggedTopic() {
  const tagIds = [
    await findOrCreateTag(services, 'Work'),
    await findOrCreateTag(services, 'th'),
  ];
  const topicId = await addTopic(services, { tagIds });
  await setItemTags(services, await addTake(services, topicId), tagIds);
  await setItemTags(services, await addExemplar(services, topicId), tagIds);
  return { topicId, tagIds };
}

describe('createTag', () => {
  test('stores the trimmed name and the color', async () => {
    await createTag(services, { name: ' Work ', color: 'teal' });
    services = await relaunchServices(services);

    expect(getTags()).toMatchObject([{ name: 'Work', color: 'teal' }]);
  });

  test('accepts 30 characters outside the basic plane', async () => {
    await createTag(services, { name: '😀'.repeat(30), color: 'teal' });

    expect(getTags()).toHaveLength(1);
  });

  test.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(31), 'Use at most 30 characters'],
    ['CAFE\u0301', 'You already have a tag named “Café”'],
  ])('rejects the name %j', async (name, message) => {
    await createTag(services, { name: 'Café', color: 'teal' });

    await expect(
      createTag(services, { name, color: 'teal' }),
    ).rejects.toStrictEqual(new UserError(message));
    expect(getTags()).toHaveLength(1);
  });
});

describe('findOrCreateTag', () => {
  test('returns one tag for concurrent calls that differ in case', async () => {
    const [firstId, secondId] = await Promise.all([
      findOrCreateTag(services, 'Work'),
      findOrCreateTag(services, 'WORK'),
    ]);

    expect(secondId).toBe(firstId);
    expect(getTags()).toMatchObject([{ id: firstId, name: 'Work' }]);
  });

  test('uses every color before repeating one', async () => {
    for (const name of 'abcdefghi') {
      await findOrCreateTag(services, name);
    }

    expect(getTags().map(({ color }) => color)).toEqual([
      ...TAG_COLORS,
      TAG_COLORS[0],
    ]);
  });
});

describe('editTag', () => {
  test('changes the color and the case of its own name', async () => {
    const id = await findOrCreateTag(services, 'work');

    await editTag(services, id, { name: 'Work', color: 'pink' });

    expect(getTags()).toEqual([{ id, name: 'Work', color: 'pink' }]);
  });

  test('rejects the name of another tag', async () => {
    await findOrCreateTag(services, 'Work');
    const id = await findOrCreateTag(services, 'th');

    await expect(
      editTag(services, id, { name: 'work', color: 'pink' }),
    ).rejects.toThrow('You already have a tag named “Work”');
  });
});

describe('deleteTag', () => {
  test('removes the id from topics, takes and exemplars in one write', async () => {
    const { topicId, tagIds } = await addTaggedTopic();
    const setMany = jest.spyOn(services.devices.keyValueStore, 'setMany');

    await deleteTag(services, tagIds[0]);

    expect(setMany).toHaveBeenCalledTimes(1);
    services = await relaunchServices(services);
    const expectedRecord = { tagIds: [tagIds[1]] };
    expect(getTags()).toMatchObject([{ id: tagIds[1] }]);
    expect(getTopicData(services, topicId)).toMatchObject({
      topic: expectedRecord,
      recordings: [expectedRecord],
      exemplars: [expectedRecord],
    });
  });

  test('keeps the reference of a topic without the tag', async () => {
    const { tagIds } = await addTaggedTopic();
    const topicId = await addTopic(services);
    const topicData = getTopicData(services, topicId);

    await deleteTag(services, tagIds[0]);

    expect(getTopicData(services, topicId)).toBe(topicData);
  });
});

describe('listTagUsage', () => {
  test('counts the topics, takes and exemplars of each tag', async () => {
    const { tagIds } = await addTaggedTopic();
    await addTopic(services, { tagIds: [tagIds[0]] });
    await findOrCreateTag(services, 'Unused');

    expect(listTagUsage(services.store.getLibrary())).toMatchObject([
      { name: 'Work', topicCount: 2, takeCount: 1, exemplarCount: 1 },
      { name: 'th', topicCount: 1, takeCount: 1, exemplarCount: 1 },
      { name: 'Unused', topicCount: 0, takeCount: 0, exemplarCount: 0 },
    ]);
  });
});
