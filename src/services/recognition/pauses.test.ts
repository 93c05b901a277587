import { findPauses, findSplitMs } from './pauses';

/** Takes [levelDb, durationMs] pairs. */
function createLevels(...parts: [number, number][]): Float32Array {
  return Float32Array.from(
    parts.flatMap(([levelDb, durationMs]) =>
      Array(durationMs / 10).fill(levelDb),
    ),
  );
}

test.each([
  ['a quiet room', -20, -70],
  ['a noisy room', -20, -40],
  ['a quiet speaker', -50, -80],
])(
  'finds the pauses of %s and skips a stop closure',
  (_, speechDb, noiseDb) => {
    const levelsDb = createLevels(
      [noiseDb, 200],
      [speechDb, 300],
      [noiseDb, 100],
      [speechDb, 300],
      [noiseDb, 500],
    );
    expect(findPauses(levelsDb)).toEqual([
      { startMs: 0, endMs: 200 },
      { startMs: 900, endMs: 1400 },
    ]);
  },
);

test('splits in the middle of the longest pause within the range', () => {
  const levelsDb = createLevels(
    [-70, 900],
    [-20, 300],
    [-70, 400],
    [-20, 300],
    [-70, 200],
    [-20, 300],
  );
  expect(
    findSplitMs(levelsDb, findPauses(levelsDb), { startMs: 1000, endMs: 2400 }),
  ).toBe(1400);
});

test('splits at the quietest frame when there is no pause', () => {
  const levelsDb = createLevels([-20, 700], [-30, 10], [-20, 700]);
  expect(findSplitMs(levelsDb, [], { startMs: 500, endMs: 1200 })).toBe(700);
});
