import { screen, waitFor } from '@testing-library/react-native';
import {
  getLastTrack,
  openTopic,
  recordFor,
} from '../../../../test/support/openTopic';
import {
  advanceTime,
  longPress,
  performAction,
  press,
} from '../../../../test/support/renderApp';
import { addTake } from '../../../../test/support/seedLibrary';
import { palettes } from '../../../design/colors';
import { updateSettings, updateTabSettings } from '../../../services/settings';
import { PLAYBACK_SPEEDS } from '../../../types/records';

// The fake recognizer spreads the three words evenly over a 1.5 s take.

test('a tap plays from the word', async () => {
  const devices = await openTopic(addTake);
  await press('rather');
  expect(getLastTrack(devices).startMs).toBe(500);
});

test.each(PLAYBACK_SPEEDS)(
  'highlights the word that is heard at %s×',
  async speed => {
    const devices = await openTopic(async (services, topicId) => {
      await addTake(services, topicId);
      await updateTabSettings(services, 'recordings', { speed });
    });
    await press('Play');
    await advanceTime(devices, 750 / speed);
    expect(screen.getByRole('button', { name: 'rather' })).toHaveStyle({
      backgroundColor: palettes.light.recordingTint,
    });
  },
);

test('a tap extends a selection', async () => {
  const { dictionary } = await openTopic(addTake);
  await longPress('rather');
  await press('warm');
  await press('Word actions');
  await press('Dictionary');
  await waitFor(() => expect(dictionary.openedTerms).toEqual(['rather warm']));
});

test('a screen reader can select a word and reach its IPA and actions', async () => {
  await openTopic(addTake);
  await performAction('rather', 'Select word');
  await performAction('rather', 'Word actions');
  expect(await screen.findByText('/ˈræðɚ/')).toBeOnTheScreen();
});

test('video search uses the intended word for a misheard one', async () => {
  const devices = await openTopic();
  devices.transcriber.words = ["It's", 'lather', 'warm'];
  await recordFor(devices, 1500);
  await longPress('rather, heard: lather');
  await press('Word actions');
  await press('Video search');
  await waitFor(() =>
    expect(devices.WebView.urls[0]).toContain('/pronounce/rather/'),
  );
});

test('offers Transcribe when automatic transcription is off', async () => {
  await openTopic(async (services, topicId) => {
    await updateSettings(services, { autoTranscribe: false });
    await addTake(services, topicId);
  });
  await press('Transcribe');
  expect(await screen.findByRole('button', { name: 'rather' })).toBeVisible();
});

test('Retry transcribes a take that failed', async () => {
  const devices = await openTopic();
  devices.transcriber.errorCode = 'failed';
  await recordFor(devices, 1500);
  devices.transcriber.errorCode = null;
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'rather' })).toBeVisible();
});

test('says when no speech was heard', async () => {
  const devices = await openTopic();
  devices.transcriber.results = [];
  await recordFor(devices, 1500);
  expect(await screen.findByText('No speech heard')).toBeVisible();
});
