import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';
import { App } from '../App';
import { allowTouchScrolling } from './allowTouchScrolling';
import { openScenario } from './openScenario';

export async function renderApp(
  container: HTMLElement,
  scenarioName: string,
): Promise<void> {
  // On a phone the fonts are present at the first layout.
  const [devices] = await Promise.all([
    openScenario(scenarioName),
    ...[...document.fonts].map(font => font.load()),
  ]);
  allowTouchScrolling();
  // react-native-web lacks this method, and the preview has no screen reader focus to move.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  createRoot(container).render(<App devices={devices} />);
}
