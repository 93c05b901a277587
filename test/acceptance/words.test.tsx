import { screen } from '@testing-library/react-native';
import { loadItemWords } from '../../src/services/transcription/transcripts';
import { restartDevices } from '../fakes/createFakeDevices';
import { launchServices } from '../support/launchServices';
import { openTopic, recordFor } from '../support/openTopic';
import { longPress, press, typeText } from '../support/renderApp';
import { addExemplar, addTake } from '../support/seedLibrary';

test('acceptance 9: Start Focus cuts "rather" from both exemplars', async () => {
  const devices = await openTopic(async (services, topicId) => {
    await addExemplar(services, topicId);
    await addExemplar(services, topicId);
    await addTake(services, topicId);
  });

  await longPress('rather');
  await longPress('rather');
  await press('Start Focus');

  await screen.findByRole('tab', { name: 'Focus', selected: true });
  expect(
    screen.getAllByRole('button', { name: /^(Play|Pause) \w/ }),
  ).toHaveLength(2);
  const services = await launchServices(restartDevices(devices));
  const [{ exemplars, segments }] = services.store.getLibrary().topics;
  const { words } = (await loadItemWords(services, exemplars[0]))!;
  const expectedClip = {
    status: 'ok',
    startMs: words[1].startMs - 150,
    endMs: words[1].endMs + 150,
  };
  expect(words[1].text).toBe('rather');
  expect(segments[0].clips).toMatchObject([expectedClip, expectedClip]);
});

test('acceptance 12: offline, everything works except video search', async () => {
  const devices = await openTopic();
  devices.network.isOnline = false;

  await recordFor(devices, 1500);
  await longPress('rather');
  await press('Word actions');
  await press('Video search');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(devices.WebView.urls).toEqual([]);

  await press('Exemplars', 'tab');
  await press('Hear it in the default voice');
  expect(await screen.findByText('1 exemplar')).toBeVisible();

  await press('Back');
  await press('Search topics and takes');
  await typeText('Search', 'rather');
  expect(await screen.findByRole('button', { name: /Take 1/ })).toBeVisible();
});
