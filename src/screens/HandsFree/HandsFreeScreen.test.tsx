import { screen } from '@testing-library/react-native';
import { synthesizeTurn } from '../../../test/fixtures/synthesizeTurn';
import { openTopic } from '../../../test/support/openTopic';
import { advanceTime, press } from '../../../test/support/renderApp';
import { addExemplar } from '../../../test/support/seedLibrary';
import { updateSettings } from '../../services/settings';

async function startTwoRounds() {
  const devices = await openTopic(async (services, topicId) => {
    await addExemplar(services, topicId);
    await updateSettings(services, { handsFreeRoundCount: 2 });
  });
  devices.recorder.queueInput(synthesizeTurn());
  devices.recorder.queueInput(synthesizeTurn());
  await press('Comparison', 'tab');
  await press('Hands-free');
  return devices;
}

test('the summary discards the rounds that are not starred', async () => {
  await advanceTime(await startTwoRounds(), 30000);
  await press('Star Take 2');
  await press('Discard unstarred rounds');
  await press('Discard');
  expect(await screen.findByText('1 round saved')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unstar Take 2' })).toBeVisible();
});

test('the options change the round count of the running practice', async () => {
  await startTwoRounds();
  await press('Hands-free options');
  await press('Increase rounds');
  await press('Done');
  expect(
    await screen.findByRole('heading', { name: 'Round 1 of 3' }),
  ).toBeVisible();
});

test('closing before any round returns to Comparison', async () => {
  await startTwoRounds();
  await press('Close');
  expect(await screen.findByRole('tab', { name: 'Comparison' })).toBeVisible();
});
