import { screen } from '@testing-library/react-native';
import { seedLargeLibrary } from '../../../test/fixtures/largeLibrary';
import type { TestServices } from '../../../test/support/launchServices';
import {
  press,
  renderSeededApp,
  typeText,
} from '../../../test/support/renderApp';
import {
  addExemplar,
  addTake,
  addTopic,
} from '../../../test/support/seedLibrary';
import { palettes } from '../../design/colors';
import { renameItem } from '../../services/items';

async function seedLibrary(services: TestServices) {
  const topicId = await addTopic(services);
  await renameItem(services, await addExemplar(services, topicId), 'Zoë');
  await renameItem(services, await addTake(services, topicId), 'Morning');
  for (let index = 0; index < 6; index++) {
    await addTake(services, topicId);
  }
}

async function searchFor(query: string, seed = seedLibrary) {
  await renderSeededApp(seed);
  await press('Search topics and takes');
  await typeText('Search', query);
}

describe('SearchScreen', () => {
  test('shows the hint until the query has 2 characters', async () => {
    await searchFor('w');

    expect(screen.getByText('Search your library')).toBeOnTheScreen();
  });

  test('clears a query without results', async () => {
    await searchFor('xylophone');
    expect(screen.getByText('No results')).toBeOnTheScreen();

    await press('Clear search');

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });

  test('highlights the match in its original spelling', async () => {
    await searchFor('zoe');

    expect(screen.getAllByText('Zoë').at(-1)).toHaveStyle({
      backgroundColor: palettes.light.recordingTint,
    });
  });

  test.each([
    ['morning', /^Morning/, 'Recordings'],
    ['zoe', /^Zoë/, 'Exemplars'],
  ])(
    'opens the item that matches %j on its tab',
    async (query, name, tabName) => {
      await searchFor(query);

      await press(name);

      expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
      expect(
        screen.getByRole('button', { name, expanded: true }),
      ).toBeOnTheScreen();
    },
  );

  test('expands a group with many matches on request', async () => {
    await searchFor('rather');
    expect(screen.queryByRole('button', { name: /^Morning/ })).toBeNull();

    await press('Show 3 more results in Weather');

    expect(screen.getByRole('button', { name: /^Morning/ })).toBeOnTheScreen();
  });

  test('mounts only the first rows when every take matches', async () => {
    await searchFor('take', services => seedLargeLibrary(services, 2000));

    expect(screen.getByText('Found in 200 topics')).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', { name: /^Topic / }).length,
    ).toBeLessThan(20);
  });
});
