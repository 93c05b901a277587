import { adjustRange, findChipIndex } from './wordRange';

const RANGE = { startIndex: 2, endIndex: 5 };

test.each([
  ['extends to a later word', 7, { startIndex: 2, endIndex: 8 }],
  ['extends to an earlier word', 0, { startIndex: 0, endIndex: 5 }],
  ['drops the last word', 4, { startIndex: 2, endIndex: 4 }],
  ['drops the first word', 2, { startIndex: 3, endIndex: 5 }],
])('adjustRange %s', (_, index, expectedRange) => {
  expect(adjustRange(RANGE, index)).toEqual(expectedRange);
});

test('adjustRange clears a selection of one word that is tapped', () => {
  expect(adjustRange({ startIndex: 2, endIndex: 3 }, 2)).toBeNull();
});

test('findChipIndex finds a chip on a wrapped line', () => {
  const layouts = [0, 44].map(y => ({ x: 0, y, width: 60, height: 38 }));
  expect(findChipIndex(layouts, 30, 60)).toBe(1);
});
