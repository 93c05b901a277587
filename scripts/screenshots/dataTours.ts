import { readFileSync } from 'node:fs';
import {
  pickFiles,
  press,
  waitForText,
} from '../../test/browser/support/appDriver';
import { openFromMenu, type Tour } from './tour';

export const DATA_TOURS: Tour[] = [
  {
    name: 'storage',
    scenario: 'default',
    async visitStates(page, captureState) {
      await openFromMenu(page, 'Storage');
      await press(page, 'Select Ordering coffee', 'checkbox');
      await captureState('topics');
      await press(page, /^Delete 1 topic/);
      await captureState('delete');
      await press(page, 'Cancel');
      await press(page, /^Weather/);
      await press(page, /^Select unstarred takes/);
      await captureState('items');
      await press(page, 'Back');
      await press(page, 'Bulk trim silence');
      await waitForText(page, 'Ready to trim');
      await captureState('trim-preview');
      await press(page, /^Trim \d+/);
      await captureState('trim-progress');
      await waitForText(page, /^Trimmed \d+/);
      await captureState('trim-result');
    },
  },
  {
    name: 'backup',
    scenario: 'default',
    async visitStates(page, captureState) {
      await openFromMenu(page, 'Backup');
      const download = page.waitForEvent('download');
      await press(page, 'Export ZIP');
      const bytes = readFileSync(await (await download).path());
      await waitForText(page, 'Last exported');
      await captureState('main');
      await pickFiles(page, 'Restore from ZIP', [
        { name: 'Cut off.zip', bytes: bytes.subarray(0, 5000) },
      ]);
      await waitForText(page, 'Could not restore');
      await captureState('refusal');
      await press(page, 'OK');
      await pickFiles(page, 'Restore from ZIP', [
        { name: 'Backup.zip', bytes },
      ]);
      await waitForText(page, 'Restore this backup?');
      await captureState('summary');
      await press(page, 'Replace all');
      await waitForText(page, 'Backup restored');
      await captureState('restored');
      await press(page, 'Done');
      await press(page, /^Actions for the backup/);
      await captureState('actions');
    },
  },
  {
    name: 'disk-full',
    scenario: 'disk-full',
    async visitStates(page, captureState) {
      await waitForText(page, /skipped/i);
      await captureState('backup-warning');
      await openFromMenu(page, 'Backup');
      await captureState('backup');
      await press(page, 'Back');
      await press(page, 'Star Ordering coffee');
      await captureState('failed-save');
    },
  },
  {
    name: 'recovery',
    scenario: 'damaged-store',
    async visitStates(page, captureState) {
      await captureState('main');
      await press(page, /^Start an empty library/);
      await captureState('start-empty');
    },
  },
];
