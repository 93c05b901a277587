import { screen } from '@testing-library/react-native';
import prettyBytes from 'pretty-bytes';
import { createSpeechSamples } from '../../../test/fixtures/audio';
import { seedLargeLibrary } from '../../../test/fixtures/largeLibrary';
import type { TestServices } from '../../../test/support/launchServices';
import { press, renderSeededApp } from '../../../test/support/renderApp';
import {
  addExemplar,
  addTake,
  addTopic,
} from '../../../test/support/seedLibrary';
import { listBackups } from '../../services/backup/keptBackups';
import { startFocus } from '../../services/focus';
import { toggleItemStar } from '../../services/items';
import { loadItemWords } from '../../services/transcription/transcripts';

/** Each is 48 kB. */
async function addThreeTakes(services: TestServices, topicId: string) {
  await addTake(services, topicId);
  const starredTake = await addTake(services, topicId);
  await toggleItemStar(services, starredTake);
  await addTake(services, topicId);
  return starredTake;
}

async function seedTwoTopics(services: TestServices) {
  await addThreeTakes(services, await addTopic(services));
  const topicId = await addTopic(services, { title: 'Coffee' });
  await addTake(services, topicId, createSpeechSamples(1000));
}

async function seedSegment(services: TestServices) {
  const topicId = await addTopic(services);
  await addExemplar(services, topicId);
  const source = await addThreeTakes(services, topicId);
  const { words } = (await loadItemWords(services, source))!;
  const selection = { source, words, startIndex: 1, endIndex: 2 };
  const segmentId = await startFocus(services, selection);
  await addTake(services, topicId, undefined, { segmentId });
}

async function openStorage(seed: (services: TestServices) => Promise<unknown>) {
  const devices = await renderSeededApp(seed);
  await press('Menu');
  await press(/^Storage/);
  await screen.findByText(/ free$/);
  return devices;
}

function listCheckboxNames() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('Storage', () => {
  test('totals each type, backups included, and lists the largest topic first', async () => {
    let backupBytes = 0;
    await openStorage(async services => {
      await seedTwoTopics(services);
      backupBytes = (await listBackups(services))[0].sizeBytes;
    });

    expect(screen.getByLabelText('Recordings, 176 kB')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Backups, ${prettyBytes(backupBytes)}`),
    ).toBeOnTheScreen();
    expect(listCheckboxNames()).toEqual(['Select Weather', 'Select Coffee']);
  });

  test('deletes the selected topics after confirming their count and size', async () => {
    await openStorage(seedTwoTopics);
    await press('Select all, By topic');
    await press('Delete 2 topics · 176 kB');
    expect(
      await screen.findByText(/includes 4 takes\. This frees 176 kB/),
    ).toBeOnTheScreen();

    await press('Delete');

    expect(await screen.findByText('Deleted 2 topics')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recordings, 0 B')).toBeOnTheScreen();
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    await openStorage(seedTwoTopics);
    await press('Select Coffee', 'checkbox');
    await press(/^Delete 1 topic/);
    await press('Cancel');
    expect(
      await screen.findByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Select Coffee');
  });

  test('keeps the selection when the deletion fails', async () => {
    const { keyValueStore } = await openStorage(seedTwoTopics);
    jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('EIO'));
    await press('Select Coffee', 'checkbox');
    await press(/^Delete 1 topic/);
    await press('Delete');
    expect(await screen.findByText('Could not delete')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Delete 1 topic/)).toBeOnTheScreen();
  });
});

describe('the storage of one topic', () => {
  test('one action selects the unstarred takes, and nothing else', async () => {
    await openStorage(seedSegment);
    await press(/^Weather, /);
    await press(/^Take 2, starred/, 'checkbox');
    await press(/^Select unstarred takes/);
    await press('Delete 2 takes · 96.1 kB');
    await press('Delete');

    expect(await screen.findByText('Deleted 2 takes')).toBeOnTheScreen();
    expect(listCheckboxNames().slice(1)).toEqual([
      'rather',
      'Attempt 1 · rather',
      'Take 2',
    ]);
  });

  test('the confirmation names the attempts and the starred items that go too', async () => {
    await openStorage(seedSegment);
    await press(/^Weather, /);
    await press(/^rather, /, 'checkbox');
    await press(/^Take 2, /, 'checkbox');
    await press(/^Delete 3 items/);
    expect(
      await screen.findByText(
        /includes 1 take, 1 segment and 1 attempt\. You starred 1 item in this selection\./,
      ),
    ).toBeOnTheScreen();
  });

  test('renders only the first rows of a long list, and selects them all', async () => {
    await openStorage(services => seedLargeLibrary(services, 3000));
    await press(/^Asking about the weather, /);
    await press('Select all, Takes');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
    expect(screen.getByLabelText(/^Delete 300 takes/)).toBeOnTheScreen();
  });
});
