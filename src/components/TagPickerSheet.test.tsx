import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, renderSeededApp, typeText } from '../../test/support/renderApp';
import { addTake, addTopic } from '../../test/support/seedLibrary';
import { findOrCreateTag } from '../services/tags';

beforeEach(async () => {
  await renderSeededApp(async services => {
    await findOrCreateTag(services, 'Work');
    await addTake(services, await addTopic(services));
  });
  await press(/^Weather/);
  await press('Options for Take 1');
  await press('Tags');
});

describe('TagPickerSheet', () => {
  test('shows a picked tag on the take', async () => {
    await press('Work');
    await press('Done');
    await screen.findByRole('button', { name: 'Options for Take 1' });

    expect(screen.getByText('Work')).toBeOnTheScreen();
  });

  test('removes a tag on the second press', async () => {
    await press('Work');
    await press('Work');

    expect(screen.getByRole('button', { name: 'Work' })).not.toBeSelected();
  });

  test('selects the existing tag for a name in another case', async () => {
    await press('New tag');
    await typeText('Tag name', 'WORK');
    await press('Add');

    expect(screen.getByRole('button', { name: /^work$/i })).toBeSelected();
  });

  test('adds the typed name when the field loses focus', async () => {
    await press('New tag');
    await typeText('Tag name', 'Vowels');

    await act(async () => fireEvent(screen.getByLabelText('Tag name'), 'blur'));

    expect(screen.getByRole('button', { name: 'Vowels' })).toBeSelected();
  });

  test('shows why a name is too long', async () => {
    await press('New tag');
    await typeText('Tag name', 'x'.repeat(31));
    await press('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 30 characters',
    );
  });
});
