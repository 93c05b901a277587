import { act, screen, waitFor } from '@testing-library/react-native';
import {
  advanceTime,
  performAction,
  press,
  renderSeededApp,
} from '../../../test/support/renderApp';
import { addTake, addTopic } from '../../../test/support/seedLibrary';

function renderTopics() {
  return renderSeededApp(async services => {
    await addTopic(services, { title: 'Coffee' });
    await addTopic(services, { title: 'Weather' });
  });
}

function listTitles() {
  return screen
    .getAllByText(/^(Coffee|Weather)$/)
    .map(({ props }) => props.children);
}

test('shows only starred topics under Favorites', async () => {
  await renderTopics();
  await press('Star Coffee');
  await press('Favorites');
  expect(listTitles()).toEqual(['Coffee']);
});

test('turns reordering off while a filter is on', async () => {
  await renderTopics();
  await press('Star Coffee');
  await press('Favorites');
  expect(screen.queryByRole('button', { name: /^Reorder/ })).toBeNull();
});

test('lets a screen reader move a topic down', async () => {
  await renderTopics();
  await performAction('Reorder Weather', 'Move down');
  expect(listTitles()).toEqual(['Coffee', 'Weather']);
});

test('deletes a topic after confirmation', async () => {
  await renderTopics();
  await performAction(/^Weather, /, 'Delete');
  await press('Delete');
  await waitFor(() => expect(listTitles()).toEqual(['Coffee']));
});

test('keeps a topic when its deletion is cancelled', async () => {
  await renderTopics();
  await performAction(/^Weather, /, 'Delete');
  await press('Cancel');
  await screen.findByRole('heading', { name: 'Topics' });
  expect(listTitles()).toEqual(['Weather', 'Coffee']);
});

test('updates the last practiced time on a return to the app', async () => {
  const devices = await renderSeededApp(async services =>
    addTake(services, await addTopic(services)),
  );
  await advanceTime(devices, 2 * 60 * 60 * 1000);
  await act(async () => {
    devices.lifecycle.setState('background');
    devices.lifecycle.setState('foreground');
  });
  expect(screen.getByText('1 take · 2 hours ago')).toBeVisible();
});
