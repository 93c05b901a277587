import {
  addTopic,
  findControl,
  generateExemplar,
  press,
  recordTake,
  waitForText,
} from './support/appDriver';
import { createSpeechFile } from './support/createSpeechFile';
import { openPreview, type Preview } from './support/openPreview';

const TEXT = "It's rather warm";

let preview: Preview;

beforeEach(async () => {
  const microphonePath = await createSpeechFile(TEXT);
  preview = await openPreview({ scenario: 'empty', microphonePath });
  await addTopic(preview.page, 'Weather', TEXT);
});

afterEach(() => preview.close());

test('a fresh install reaches a playing comparison, and the take survives a reload', async () => {
  const { page } = preview;
  await generateExemplar(page);
  await press(page, 'Recordings', 'tab');
  await recordTake(page, 3);
  await press(page, 'Comparison', 'tab');
  await press(page, 'Play');
  await waitForText(page, /^0:01\.\d$/);
  expect(await findControl(page, 'Pause').isVisible()).toBe(true);

  await page.reload();
  await press(page, /^Weather, 1 take/);

  await findControl(page, 'rather').waitFor();
  expect(await findControl(page, /^Take 1, /).isVisible()).toBe(true);
});

test('a take that a reload cuts off is recovered', async () => {
  const { page } = preview;
  await press(page, 'Record');
  await waitForText(page, /^0:0[2-9]\.\d$/);

  await page.reload();

  await press(page, /^Weather, 1 take/);
  expect(await findControl(page, /^Take 1, /).textContent()).toMatch(
    /\d\.\d s/,
  );
});

test('three hands-free rounds need no tap after the first, and leave three takes', async () => {
  const { page } = preview;
  await generateExemplar(page);
  await press(page, 'Comparison', 'tab');
  await press(page, 'Hands-free');

  await page.getByText('Round 4 of 10').waitFor({ timeout: 100000 });

  await press(page, 'Close');
  await press(page, 'Done');
  await press(page, 'Recordings', 'tab');
  expect(await page.getByRole('button', { name: /^Take \d, / }).count()).toBe(
    3,
  );
});
