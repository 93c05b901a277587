import {
  addTopic,
  press,
  typeText,
  waitForText,
} from '../../test/browser/support/appDriver';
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
