import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_MS = 600;

type ControlRole = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';

/** Finds a control by its whole accessible name, as a screen reader would. */
export function findControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export function press(
  page: Page,
  name: string | RegExp,
  role?: ControlRole,
): Promise<void> {
  return findControl(page, name, role).click();
}

export function longPress(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, name).click({ delay: LONG_PRESS_MS });
}

export function typeText(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  const options = { name: label, exact: true };
  return page
    .getByRole('textbox', options)
    .or(page.getByRole('searchbox', options))
    .fill(text);
}

/** Waits until a visible element shows `text`. */
export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Starts on the topic list, and ends on the new topic. */
export async function addTopic(
  page: Page,
  title: string,
  text: string,
): Promise<void> {
  await press(page, /^(Add a topic|New topic)$/);
  await typeText(page, 'Title', title);
  await typeText(page, 'Practice text', text);
  await press(page, 'Save');
}

/** Ends when the new exemplar is transcribed. */
export async function generateExemplar(page: Page): Promise<void> {
  await press(page, 'Exemplars', 'tab');
  await press(page, 'Generate');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Generate', exact: true })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Transcribing…').waitFor({ state: 'detached' });
}

/** Records until the timer shows `seconds`, and ends when the take is saved. */
export async function recordTake(page: Page, seconds: number): Promise<void> {
  await press(page, 'Record');
  await waitForText(page, new RegExp(`^0:0[${seconds}-9]\\.\\d$`));
  await press(page, 'Stop recording');
  await findControl(page, 'Record').waitFor();
}

export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: { name: string; bytes: Uint8Array }[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (
    await chooser
  ).setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}
