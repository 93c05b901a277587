import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createAudioBytes,
  createSpeechSamples,
} from '../../../../test/fixtures/audio';
import {
  getLastTrack,
  openTopic,
  recordFor,
} from '../../../../test/support/openTopic';
import {
  advanceTime,
  performAction,
  press,
  typeText,
} from '../../../../test/support/renderApp';
import { addTake } from '../../../../test/support/seedLibrary';
import * as starButtonModule from '../../../ui/StarButton';

function openThreeTakes() {
  return openTopic(async (services, topicId) => {
    for (let index = 0; index < 3; index++) {
      await addTake(services, topicId);
    }
  });
}

test('renders only the starred row again', async () => {
  const renderStar = jest.spyOn(starButtonModule, 'StarButton');
  await openThreeTakes();
  await screen.findByRole('button', { name: 'rather' });
  renderStar.mockClear();

  await press('Star Take 2');

  const takeNames = renderStar.mock.calls
    .map(([{ name }]) => name)
    .filter(name => name.startsWith('Take'));
  expect(takeNames).toEqual(['Take 2']);
});

test('renames a take from its menu', async () => {
  await openTopic(addTake);
  await press('Options for Take 1');
  await press('Rename');
  await typeText('Name', 'Slow');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Slow, / })).toBeVisible();
});

test('lets a screen reader move a take up', async () => {
  await openThreeTakes();
  await performAction('Reorder Take 1', 'Move up');
  const names = screen
    .getAllByText(/^Take \d$/)
    .map(text => text.props.children);
  expect(names).toEqual(['Take 3', 'Take 1', 'Take 2']);
});

test('pauses playback when the tab changes', async () => {
  const { player } = await openTopic(addTake);
  await press('Play');
  await press('Focus', 'tab');
  expect(player.activeCount).toBe(0);
});

test('saves the take when the learner leaves the topic during capture', async () => {
  const devices = await openTopic();
  await press('Record');
  await advanceTime(devices, 1000);
  await press('Back');
  expect(
    await screen.findByRole('button', { name: /^Weather, 1 take/ }),
  ).toBeVisible();
});

test('shows the whole practice text during capture', async () => {
  const text = 'One more sentence. '.repeat(20).trim();
  await openTopic(undefined, { text });
  await press('Record');
  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});

describe('scenario 17: with a screen reader on during capture', () => {
  test('Stop is the element that had the focus as Record', async () => {
    const devices = await openTopic();
    const recordButton = screen.getByRole('button', { name: 'Record' });
    await press('Record');
    await advanceTime(devices, 1000);
    const stopButton = screen.getByRole('button', { name: 'Stop recording' });
    expect(stopButton === recordButton).toBe(true);
  });

  test('the running time is not exposed', async () => {
    const devices = await openTopic();
    await press('Record');
    await advanceTime(devices, 1000);
    expect(screen.queryByText('0:01.0')).toBeNull();
    expect(
      screen.getByText('0:01.0', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a toast is shown but not announced', async () => {
    const devices = await openTopic();
    await press('Record');
    await advanceTime(devices, 1000);
    devices.tts.voices = [];
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await press('Hear it in the default voice');

    await screen.findByText('Install an English voice in system settings');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

test('Play starts the new take, not the one that the recording paused', async () => {
  const devices = await openTopic(addTake);
  await press('Play');
  await advanceTime(devices, 300);
  await recordFor(devices, 2500);
  await press('Play');
  expect(getLastTrack(devices)).toMatchObject({ startMs: 0, endMs: 2500 });
});

test('Cancel skips the files whose import has not started', async () => {
  const { filePicker, decoder, timer } = await openTopic();
  const { getDurationMs } = decoder;
  decoder.getDurationMs = async path => {
    await new Promise<void>(resolve => timer.startTimeout(resolve, 100));
    return getDurationMs(path);
  };
  const bytes = createAudioBytes(createSpeechSamples(1000), 'wav');
  filePicker.queueFiles(['A.wav', 'B.wav'].map(name => ({ name, bytes })));

  await press('Import');
  await press('Cancel');
  await act(() => timer.advanceTime(1000));

  expect(await screen.findByText('Imported 1 of 2 files')).toBeOnTheScreen();
});
