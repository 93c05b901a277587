import { screen } from '@testing-library/react-native';
import { openTopic } from '../../../test/support/openTopic';
import { longPress, press } from '../../../test/support/renderApp';
import { addTake } from '../../../test/support/seedLibrary';

async function openFailingPage() {
  const devices = await openTopic(addTake);
  devices.WebView.outcome = 'failed';
  await longPress('rather');
  await press('Word actions');
  await press('Video search');
  await screen.findByText('Could not load the videos');
  return devices;
}

test('Try again loads a page that failed', async () => {
  const { WebView } = await openFailingPage();
  await press('Try again');
  expect(WebView.urls).toHaveLength(2);
});

test('Try again makes no request while offline', async () => {
  const { WebView, network } = await openFailingPage();
  network.isOnline = false;
  await press('Try again');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(WebView.urls).toHaveLength(1);
});
