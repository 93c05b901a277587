import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  renderSeededApp,
} from '../../../../test/support/renderApp';
import { addTake, addTopic } from '../../../../test/support/seedLibrary';
import type { Recording } from '../../../types/records';

const TAKE_INTERVAL_MS = 20 * 24 * 60 * 60 * 1000;

/** Records `takeCount` takes 20 days apart, the last of them today. */
async function openProgress(takeCount: number) {
  const takes: Recording[] = [];
  const devices = await renderSeededApp(async services => {
    const topicId = await addTopic(services);
    while (takes.length < takeCount) {
      await services.devices.timer.advanceTime(TAKE_INTERVAL_MS);
      takes.push(await addTake(services, topicId));
    }
  });
  await press(/^Weather/);
  await press('Progress');
  return { devices, takes };
}

describe('ProgressPanel', () => {
  test('shows the empty state without takes', async () => {
    await openProgress(0);

    expect(screen.getByText('No progress yet')).toBeOnTheScreen();
  });

  test('summarizes the takes of the selected range', async () => {
    await openProgress(3);
    expect(
      screen.getByRole('img', { name: /^1 take since/ }),
    ).toBeOnTheScreen();

    await press('3 months', 'radio');

    expect(
      screen.getByRole('img', { name: /^3 takes since/ }),
    ).toBeOnTheScreen();
  });

  test('plays the first take and then the latest', async () => {
    const { devices, takes } = await openProgress(3);

    await press('Play then and now');
    expect(screen.getByText(/^Then: Take 1/)).toBeOnTheScreen();
    await advanceTime(devices, 10000);

    expect(devices.player.history.map(({ tracks }) => tracks[0].path)).toEqual([
      expect.stringContaining(takes[0].filePath),
      expect.stringContaining(takes[2].filePath),
    ]);
  });

  test('disables "Then and now" with a single take', async () => {
    await openProgress(1);

    expect(
      screen.getByRole('button', { name: 'Play then and now' }),
    ).toBeDisabled();
  });
});
