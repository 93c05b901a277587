import { screen } from '@testing-library/react-native';
import {
  press,
  renderApp,
  renderSeededApp,
} from '../../../../test/support/renderApp';
import { addTake, addTopic } from '../../../../test/support/seedLibrary';
import { toggleItemStar } from '../../../services/items';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('SideMenu', () => {
  test('shows the streak, the counts, the activity and the storage size', async () => {
    await renderSeededApp(async services => {
      const topicId = await addTopic(services);
      await toggleItemStar(services, await addTake(services, topicId));
      await services.devices.timer.advanceTime(DAY_MS);
      await addTake(services, topicId);
      await addTake(services, topicId);
    });

    await press('Menu');

    expect(await screen.findByLabelText('2 day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 takes')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 starred')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('You practiced on 2 days in the last 15 weeks'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /^Storage, [\d.]+ kB$/ }),
    ).toBeOnTheScreen();
  });

  test('closes through its own button', async () => {
    await renderApp();
    await press('Menu');

    await press('Close menu');

    expect(
      await screen.findByRole('button', { name: 'Menu' }),
    ).toBeOnTheScreen();
  });
});
