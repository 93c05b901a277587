import {
  findControl,
  longPress,
  press,
  waitForText,
} from '../../test/browser/support/appDriver';
import type { Tour } from './tour';

function createVideoSearchTour(scenario: string): Tour {
  return {
    name: scenario,
    scenario,
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await longPress(page, 'rather');
      await press(page, 'Word actions');
      await press(page, 'Video search');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await captureState('result');
    },
  };
}

/** The states that follow when a device refuses, fails or is slow. */
export const FAULT_TOURS: Tour[] = [
  {
    name: 'microphone-denied',
    scenario: 'microphone-denied',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await press(page, 'Record');
      await captureState('banner');
    },
  },
  {
    name: 'no-voices',
    scenario: 'no-voices',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await press(page, 'Exemplars', 'tab');
      await press(page, 'Generate');
      await captureState('generate');
    },
  },
  {
    name: 'no-recognition',
    scenario: 'no-recognition',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await captureState('failed');
      await press(page, 'Comparison', 'tab');
      await captureState('comparison');
      await press(page, 'Recordings', 'tab');
      await press(page, 'Use the topic text instead');
      await waitForText(page, 'Word timings are estimated');
      await captureState('estimated');
    },
  },
  {
    name: 'misheard',
    scenario: 'misheard',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await captureState('chips');
    },
  },
  {
    name: 'slow-recognition',
    scenario: 'slow-recognition',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await press(page, 'Exemplars', 'tab');
      await press(page, 'Options for Daniel');
      await press(page, 'Delete');
      await waitForText(page, 'Delete “Daniel”?');
      await captureState('delete');
      await press(page, 'Delete');
      await press(page, 'Generate');
      await findControl(page, /^Samantha/, 'radio').waitFor();
      await press(page, 'Generate');
      await waitForText(page, 'Transcribing…');
      await captureState('pending');
      await press(page, 'Focus', 'tab');
      await press(page, /^rather warm/);
      await captureState('missing-clips');
      await findControl(page, 'Update segments').waitFor();
      await captureState('update-segments');
    },
  },
  ...['offline', 'video-loading', 'video-failed', 'render-error'].map(
    createVideoSearchTour,
  ),
];
