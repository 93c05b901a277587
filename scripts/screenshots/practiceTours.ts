import {
  addTopic,
  findControl,
  generateExemplar,
  longPress,
  pickFiles,
  press,
  recordTake,
  typeText,
  waitForText,
} from '../../test/browser/support/appDriver';
import { createAudioBytes, createSilence } from '../../test/fixtures/audio';
import type { Tour } from './tour';

const LONG_TITLE =
  'Opening remarks for the international pharmaceutical supply chain conference';
const LONG_TEXT =
  'Good morning, and thank you for travelling so far to be here. Over the next two days we will look at why medicines still fail to reach the people who need them. None of us can solve that alone. '.repeat(
    4,
  );

export const PRACTICE_TOURS: Tour[] = [
  {
    name: 'practice',
    scenario: 'default',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await captureState('recordings');
      await press(page, 'Options for Take 11');
      await captureState('take-menu');
      await press(page, 'Rename');
      await captureState('rename');
      await press(page, 'Close');
      await press(page, /^Speed/);
      await captureState('speed');
      await press(page, 'Close');
      await longPress(page, 'rather');
      await press(page, 'warm');
      await captureState('selection');
      await press(page, 'Word actions');
      await captureState('word-actions');
      await press(page, 'Video search');
      await captureState('video-search');
      await press(page, 'Close');
      await press(page, 'Exemplars', 'tab');
      await captureState('exemplars');
      await press(page, 'Generate');
      await captureState('generate');
      await press(page, 'Close');
      await press(page, 'Focus', 'tab');
      await captureState('focus-list');
      await press(page, /^rather warm/);
      await captureState('focus');
      await press(page, 'Comparison', 'tab');
      await findControl(page, 'today').waitFor();
      await captureState('comparison');
      await press(page, /^You:/);
      await captureState('take-picker');
      await press(page, /^Slow and clear/, 'radio');
      await press(page, 'Simultaneous', 'radio');
      await captureState('simultaneous');
      await press(page, 'Recordings', 'tab');
      await press(page, 'Record');
      await waitForText(page, '0:02.');
      await captureState('recording');
    },
  },
  {
    name: 'hands-free',
    scenario: 'default',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await press(page, 'Comparison', 'tab');
      await press(page, 'Hands-free');
      await captureState('listen');
      await waitForText(page, 'Round 2 of 10');
      await waitForText(page, 'Your turn');
      await page.waitForTimeout(1000);
      await captureState('speak');
      await press(page, 'Pause');
      await captureState('paused');
      await press(page, 'Hands-free options');
      await captureState('options');
      await press(page, 'Done');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await press(page, 'Close');
      await captureState('summary');
    },
  },
  {
    name: 'new-topic',
    scenario: 'empty',
    async visitStates(page, captureState) {
      await addTopic(page, 'Weather', "It's rather warm");
      await captureState('recordings');
      for (const tab of ['Exemplars', 'Comparison', 'Focus']) {
        await press(page, tab, 'tab');
        await captureState(tab.toLowerCase());
      }
      await press(page, 'Recordings', 'tab');
      await pickFiles(page, 'Import', [
        {
          name: 'Lesson.wav',
          bytes: createAudioBytes(createSilence(900), 'wav'),
        },
        { name: 'Podcast.ogg', bytes: Buffer.from('OggS'.padEnd(64, '\0')) },
        { name: 'Broken.mp3', bytes: Buffer.from('not audio') },
      ]);
      await captureState('import-results');
      await press(page, 'Done');
      await waitForText(page, 'No speech heard');
      await captureState('no-speech');
      await generateExemplar(page);
      await press(page, 'Comparison', 'tab');
      await captureState('comparison-no-speech');
    },
  },
  {
    name: 'long-text',
    scenario: 'empty',
    async visitStates(page, captureState) {
      await addTopic(page, LONG_TITLE, LONG_TEXT);
      await generateExemplar(page);
      await captureState('exemplars');
      await press(page, 'Record');
      await captureState('recording');
      await press(page, 'Stop recording');
      await findControl(page, 'Record').waitFor();
      await press(page, 'Comparison', 'tab');
      await captureState('mismatch');
      await press(page, 'Next sentence');
      await recordTake(page, 5);
      await waitForText(page, 'Words per minute');
      await captureState('sentence');
      await press(page, 'Whole text');
      await press(page, 'Hands-free');
      await captureState('hands-free');
      await press(page, 'Close');
      await press(page, 'Topic options');
      await press(page, 'Edit topic');
      await press(page, 'Fill from text');
      await captureState('editor');
      await typeText(page, 'Practice text', 'Good morning.');
      await press(page, 'Save');
      await captureState('regenerate');
      await press(page, 'Not now');
      await press(page, 'Back');
      await captureState('topic-list');
    },
  },
];
