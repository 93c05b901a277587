import { screen } from '@testing-library/react-native';
import * as practiceTextModule from './src/screens/TopicDetail/PracticeText';
import { openTopic } from './test/support/openTopic';
import { press } from './test/support/renderApp';

test('a render error offers a way back to the topics', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(practiceTextModule, 'PracticeText').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await openTopic();

  await press('Back to topics');

  expect(screen.getByRole('button', { name: /^Weather, / })).toBeVisible();
});
