import { chromium, type Page } from 'playwright-core';
import { findChromium } from './findChromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The large scenario writes 20,000 files before it opens. */
const SEED_TIMEOUT_MS = 100000;

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export interface PreviewOptions {
  /** A name in dev/scenarios.ts. */
  scenario?: string;
  /** Over 500 pixels wide, the app is inside an iframe. */
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** A WAV file that each recording hears once. Without it, the preview synthesizes a reading. */
  microphonePath?: string;
}

export interface Preview {
  page: Page;
  /** Closes the browser. Rejects when the page threw an error or requested another origin. */
  close(): Promise<void>;
}

function getMicrophoneArguments(microphonePath?: string): string[] {
  return microphonePath
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphonePath}%noloop`,
      ]
    : [];
}

function collectProblems(page: Page, origin: string): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack || error.message));
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      problems.push(`Request to another origin: ${url.href}`);
    }
  });
  return problems;
}

/** Rejects at the first page error, instead of waiting for the timeout. */
function loadPreview(page: Page, url: URL): Promise<void> {
  // The root holds only a notice until the app has rendered.
  const app = page.locator('#root > :not(.notice)').first();
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    page
      .goto(url.href)
      .then(() => app.waitFor({ state: 'attached', timeout: SEED_TIMEOUT_MS }))
      .then(resolve, reject);
  });
}

/** Opens the preview in a new browser with empty storage, and waits until the scenario is seeded. */
export async function openPreview({
  scenario = 'default',
  viewport = PHONE_VIEWPORT,
  colorScheme = 'light',
  deviceScaleFactor = 1,
  microphonePath,
}: PreviewOptions = {}): Promise<Preview> {
  if (!process.env.PREVIEW_URL) {
    throw new Error('PREVIEW_URL is not set. Call startPreview first.');
  }
  const url = new URL(process.env.PREVIEW_URL);
  url.searchParams.set('scenario', scenario);

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...getMicrophoneArguments(microphonePath)],
  });
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor,
    hasTouch: true,
  });
  const problems = collectProblems(page, url.origin);

  async function close(): Promise<void> {
    await browser.close();
    if (problems.length > 0) {
      throw new Error(`The page reported errors:\n${problems.join('\n')}`);
    }
  }

  try {
    if (!microphonePath) {
      // Hides the computer's own microphone.
      await page.addInitScript(
        'navigator.mediaDevices.enumerateDevices = async () => []',
      );
    }
    await loadPreview(page, url);
  } catch (error) {
    await close();
    throw error;
  }
  return { page, close };
}
