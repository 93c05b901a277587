import {
  addTopic,
  findControl,
  pickFiles,
  press,
  typeText,
  waitForText,
} from '../../test/browser/support/appDriver';
import {
  createAudioBytes,
  createSpeechSamples,
} from '../../test/fixtures/audio';
import { openFromMenu, type Tour } from './tour';

export const LIBRARY_TOURS: Tour[] = [
  {
    name: 'library',
    scenario: 'default',
    async visitStates(page, captureState) {
      await captureState('topics');
      await press(page, /^Weather/);
      await press(page, 'Progress');
      await captureState('progress');
      await press(page, 'Progress');
      await press(page, 'Options for Take 11');
      await press(page, 'Tags');
      await press(page, 'Work');
      await captureState('item-tags');
      await press(page, 'Done');
      await press(page, 'Topic options');
      await captureState('topic-menu');
      await press(page, 'Edit topic');
      await captureState('editor');
      await press(page, 'Close');
      await press(page, 'Back');
      await press(page, 'Menu');
      await captureState('menu');
      await press(page, 'Search');
      await captureState('search');
      await typeText(page, 'Search', 'zzz');
      await captureState('search-no-results');
      await typeText(page, 'Search', 'wa');
      await captureState('search-results');
      await press(page, /^Take 11, /);
      await captureState('search-match');
    },
  },
  {
    name: 'settings',
    scenario: 'default',
    async visitStates(page, captureState) {
      await openFromMenu(page, 'Settings');
      await captureState('main');
      await press(page, /^Default voice/);
      await captureState('voices');
      await press(page, 'Done');
      await press(page, /^Tags/);
      await captureState('tags');
      await press(page, /^Work/);
      await captureState('tag-editor');
      await press(page, 'Close');
      await press(page, 'Back');
      await page
        .getByRole('button', { name: 'Licenses' })
        .scrollIntoViewIfNeeded();
      await captureState('about');
      await press(page, 'Licenses');
      await captureState('licenses');
    },
  },
  {
    name: 'first-launch',
    scenario: 'empty',
    async visitStates(page, captureState) {
      await captureState('topics');
      await press(page, 'Menu');
      await captureState('menu');
      await press(page, /^Storage/);
      await captureState('storage');
      await press(page, 'Back');
      await openFromMenu(page, 'Backup');
      await captureState('backup');
      await press(page, 'Back');
      await press(page, 'Add a topic');
      await press(page, 'Save');
      await captureState('editor-errors');
      await typeText(page, 'Practice text', 'A warm zorblax');
      await press(page, 'Fill from text');
      await captureState('unknown-word');
      await press(page, 'Close');
      await captureState('discard');
      await press(page, 'Discard');
      await addTopic(page, 'Weather', "It's rather warm");
      await press(page, 'Progress');
      await captureState('progress');
      await press(page, 'Back');
      await press(page, 'Favorites');
      await captureState('filter');
    },
  },
  {
    name: 'changes',
    scenario: 'default',
    async visitStates(page, captureState) {
      await press(page, /^Weather/);
      await press(page, 'Focus', 'tab');
      await press(page, /^rather warm/);
      await press(page, 'Options for Attempt 2');
      await press(page, 'Tags');
      await press(page, 'Work');
      await press(page, 'Done');
      await findControl(page, 'Hands-free').scrollIntoViewIfNeeded();
      await captureState('tagged-attempt');
      await press(page, 'Topic options');
      await press(page, 'Edit topic');
      await typeText(page, 'Practice text', "It's rather cold today");
      await press(page, 'Save');
      await press(page, 'Not now');
      await press(page, 'Comparison', 'tab');
      await captureState('outdated-exemplar');
      await press(page, 'Exemplars', 'tab');
      await press(page, 'Options for Samantha');
      await captureState('exemplar-menu');
      await press(page, 'Close');
      await press(page, 'Recordings', 'tab');
      const bytes = createAudioBytes(createSpeechSamples(20000), 'wav');
      const files = Array.from({ length: 40 }, (_, index) => ({
        name: `Lesson ${index + 1}.wav`,
        bytes,
      }));
      await pickFiles(page, 'Import', files);
      await waitForText(page, 'Importing 40 files');
      await captureState('import-progress');
    },
  },
  {
    name: 'large',
    scenario: 'large',
    async visitStates(page, captureState) {
      await captureState('topics');
      await press(page, /, 2,000 takes/);
      await waitForText(page, 'Take 2000');
      await captureState('recordings');
      await press(page, 'Progress');
      await press(page, 'All', 'radio');
      await captureState('progress');
      await press(page, 'Back');
      await press(page, 'Menu');
      await captureState('menu');
    },
  },
];
