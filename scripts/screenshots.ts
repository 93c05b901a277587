import { mkdirSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { openPreview } from '../test/browser/support/openPreview';
import { startPreview } from '../test/browser/support/startPreview';
import { DATA_TOURS } from './screenshots/dataTours';
import { FAULT_TOURS } from './screenshots/faultTours';
import { LIBRARY_TOURS } from './screenshots/libraryTours';
import { PRACTICE_TOURS } from './screenshots/practiceTours';
import type { Tour } from './screenshots/tour';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than every transition of the app. */
const SETTLE_MS = 450;
/** The tours navigate in the first. */
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
] as const;

async function applyVariant(
  page: Page,
  { colorScheme, width, height }: (typeof VARIANTS)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
}

async function captureVariants(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variant.width}.${variant.colorScheme}.png`,
    });
  }
  await applyVariant(page, VARIANTS[0]);
}

async function runTour({ name, scenario, visitStates }: Tour): Promise<void> {
  const { page, close } = await openPreview({ scenario, deviceScaleFactor: 2 });
  try {
    await visitStates(page, state => captureVariants(page, `${name}-${state}`));
  } finally {
    await close();
  }
}

/** Runs the tours that are named on the command line, or all of them. */
async function captureScreenshots(tourNames: string[]): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await startPreview();
  for (const tour of [
    ...LIBRARY_TOURS,
    ...PRACTICE_TOURS,
    ...FAULT_TOURS,
    ...DATA_TOURS,
  ]) {
    if (tourNames.length === 0 || tourNames.includes(tour.name)) {
      console.log(tour.name);
      await runTour(tour);
    }
  }
}

captureScreenshots(process.argv.slice(2));
