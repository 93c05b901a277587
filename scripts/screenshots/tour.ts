import type { Page } from 'playwright-core';
import { press } from '../../test/browser/support/appDriver';

/** A walk through one scenario of the preview. */
export interface Tour {
  name: string;
  scenario: string;
  visitStates(
    page: Page,
    captureState: (stateName: string) => Promise<void>,
  ): Promise<void>;
}

export async function openFromMenu(page: Page, title: string): Promise<void> {
  await press(page, 'Menu');
  await press(page, new RegExp(`^${title}(,|$)`));
}
