import { screen } from '@testing-library/react-native';
import {
  press,
  renderSeededApp,
  typeText,
} from '../../../test/support/renderApp';
import { addTopic } from '../../../test/support/seedLibrary';
import { findOrCreateTag } from '../../services/tags';

beforeEach(async () => {
  await renderSeededApp(async services =>
    addTopic(services, { tagIds: [await findOrCreateTag(services, 'Work')] }),
  );
  await press('Menu');
  await press('Settings');
  await press(/^Tags/);
});

describe('TagsScreen', () => {
  test('lists a created tag as unused', async () => {
    await press('New tag');
    await typeText('Tag name', 'Travel');
    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Travel, Not used yet' }),
    ).toBeOnTheScreen();
  });

  test('keeps the typed name when another tag has it', async () => {
    await press('New tag');
    await typeText('Tag name', 'WORK');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a tag named “Work”',
    );
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('WORK');
  });

  test('renames and recolors a tag without changing its usage', async () => {
    await press('Work, 1 topic');
    await typeText('Tag name', 'Office');
    await press('pink', 'radio');
    await press('Save');
    await press('Office, 1 topic');

    expect(await screen.findByRole('radio', { name: 'pink' })).toBeChecked();
  });

  test('deletes a tag after a confirmation that names its usage', async () => {
    await press('Delete Work');
    expect(await screen.findByText(/^Used on 1 topic/)).toBeOnTheScreen();

    await press('Delete tag');

    expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  });
});
