import { screen, waitFor } from '@testing-library/react-native';
import { openTopic } from '../../../../test/support/openTopic';
import { press, typeText } from '../../../../test/support/renderApp';
import { addExemplar } from '../../../../test/support/seedLibrary';

test('asks for an English voice when there is none', async () => {
  const { tts } = await openTopic();
  tts.voices = [];
  await press('Exemplars', 'tab');
  await press('Generate');
  expect(
    await screen.findByText('Install an English voice in system settings'),
  ).toBeOnTheScreen();
});

test('keeps an edited text when the Generate sheet is dismissed', async () => {
  await openTopic();
  await press('Exemplars', 'tab');
  await press('Generate');
  await typeText('Text to speak', 'Rather warm');
  await press('Close');
  await screen.findByRole('tab', { name: 'Exemplars' });
  await press('Generate');
  expect(screen.getByLabelText('Text to speak')).toHaveDisplayValue(
    'Rather warm',
  );
});

test('regenerates an exemplar that reads another text from its menu', async () => {
  const { tts } = await openTopic((services, topicId) =>
    addExemplar(services, topicId, 'An old text'),
  );
  await press('Exemplars', 'tab');
  await press(/^Options for/);
  await press('Regenerate from the topic text');
  await waitFor(() =>
    expect(tts.requests).toMatchObject([{ text: "It's rather warm" }]),
  );
});
