import {
  COLUMN_GAP,
  computeColumnWidths,
  createContourPath,
} from './chartGeometry';

function createWords(count: number) {
  const range = { startMs: 0, endMs: 300 };
  return Array.from({ length: count }, () => ({
    text: 'warm',
    exemplarRange: range,
    takeRange: range,
    exemplarSemitones: [],
    takeSemitones: [],
  }));
}

test('a few words stretch to fill the width', () => {
  const [first, second] = computeColumnWidths(createWords(2), 300, 1);
  expect(first + COLUMN_GAP + second).toBeCloseTo(300);
});

test('many words keep a width that can be tapped', () => {
  const [first] = computeColumnWidths(createWords(300), 300, 1);
  expect(first).toBeGreaterThanOrEqual(44);
});

test('an unvoiced point breaks the line', () => {
  const path = createContourPath([0, 1, null, 1, 0], 100, 4);
  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});
