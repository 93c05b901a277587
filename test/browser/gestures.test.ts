import type { Locator, Page } from 'playwright-core';
import { createTone } from '../../src/audio/tone';
import {
  concatenateSamples,
  createAudioBytes,
  createSilence,
} from '../fixtures/audio';
import { decodeWav } from '../fixtures/decodeWav';
import {
  addTopic,
  findControl,
  longPress,
  pickFiles,
  press,
  waitForText,
} from './support/appDriver';
import { openPreview, type Preview } from './support/openPreview';
import { readStoredFiles } from './support/readStoredFiles';

/** The exemplar says each word as a tone of its own. */
const WORD_FREQUENCIES_HZ = { one: 300, two: 500, six: 700 };

let preview: Preview;
let page: Page;

beforeEach(async () => {
  preview = await openPreview({ scenario: 'empty' });
  page = preview.page;
  await addTopic(page, 'Numbers', Object.keys(WORD_FREQUENCIES_HZ).join(' '));
});

afterEach(() => preview.close());

async function importToneExemplar() {
  const samples = concatenateSamples(
    ...Object.values(WORD_FREQUENCIES_HZ).flatMap(frequencyHz => [
      createTone(frequencyHz, 600, 16000),
      createSilence(400),
    ]),
  );
  await press(page, 'Exemplars', 'tab');
  await pickFiles(page, 'Import file', [
    { name: 'Tones.wav', bytes: createAudioBytes(samples, 'wav') },
  ]);
}

/** Counts the upward zero crossings in the middle 200 ms. */
function measureFrequencyHz({
  samples,
  sampleRate,
}: ReturnType<typeof decodeWav>) {
  const middle = samples.length / 2;
  const window = samples.slice(
    middle - sampleRate / 10,
    middle + sampleRate / 10,
  );
  const crossings = window.filter(
    (sample, index) => sample >= 0 && window[index - 1] < 0,
  );
  return crossings.length * 5;
}

async function getCenter(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses `locator`, holds for `holdMs` and then drags by `offset`. */
async function drag(
  locator: Locator,
  offset: { x: number; y: number },
  holdMs = 300,
) {
  const { x, y } = await getCenter(locator);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test("two long presses make a segment whose clip holds the word's audio", async () => {
  await importToneExemplar();

  await longPress(page, 'two');
  await longPress(page, 'two');
  await press(page, 'Start Focus');
  await findControl(page, 'Pause Tones').waitFor();

  const files = (await readStoredFiles(page, 'empty')).map(decodeWav);
  const clip = files.find(({ sampleRate }) => sampleRate === 44100)!;
  expect(clip.samples.length / clip.sampleRate).toBeLessThan(1.1);
  expect(
    Math.abs(measureFrequencyHz(clip) - WORD_FREQUENCIES_HZ.two),
  ).toBeLessThan(15);
});

test('dragging after a long press extends the selection', async () => {
  await importToneExemplar();
  const end = await getCenter(findControl(page, 'two'));
  const start = await getCenter(findControl(page, 'one'));

  await drag(findControl(page, 'one'), { x: end.x - start.x, y: 0 }, 800);
  await press(page, 'Word actions');

  const title = page.getByRole('dialog').getByRole('heading');
  expect(await title.textContent()).toBe('one two');
});

test('dragging the scrubber seeks', async () => {
  await importToneExemplar();
  await findControl(page, 'two').waitFor();
  const scrubber = page.getByRole('slider', { name: 'Position' });

  await drag(scrubber, { x: 0, y: 0 });

  expect(await scrubber.getAttribute('aria-valuetext')).toBe(
    '0:01.5 of 0:03.0',
  );
});

test('a topic dragged by its handle keeps its new position after a reload', async () => {
  await press(page, 'Back');
  await addTopic(page, 'Coffee', 'A flat white');
  await press(page, 'Back');

  await drag(findControl(page, 'Reorder Coffee'), { x: 0, y: 150 });
  await page.waitForTimeout(1500);
  await page.reload();

  const firstCard = findControl(page, /, 0 takes$/);
  expect(await firstCard.getAttribute('aria-label')).toBe('Numbers, 0 takes');
});

test('swiping a topic to the left deletes it after confirmation', async () => {
  await press(page, 'Back');

  await drag(findControl(page, /^Numbers, /), { x: -150, y: 0 });
  await press(page, 'Delete');

  await waitForText(page, /^No topics yet/);
  expect(await findControl(page, /^Numbers, /).count()).toBe(0);
});
