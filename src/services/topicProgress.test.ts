/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  buildRecording,
  buildSegment,
  buildTopicData,
} from '../../test/fixtures/plainLibrary';
import { findFirstAndLatestTakes, getTopicProgress } from './topicProgress';

declare function setTimeZone(timeZone: string): void;

setTimeZone('America/New_York');

/** Returns 00:30 on the day `dayCount` days before 2026-03-10, two days after DST starts. */
function getTimeDaysAgo(dayCount: number) {
  return new Date(2026, 2, 10 - dayCount, 0, 30).getTime();
}

function buildTake(ageDays: number, starAgeDays?: number) {
  return buildRecording({
    createdAt: getTimeDaysAgo(ageDays),
    starred: starAgeDays !== undefined,
    starredAt: starAgeDays === undefined ? null : getTimeDaysAgo(starAgeDays),
  });
}

describe('getTopicProgress', () => {
  test('counts the takes of each local day in the range, across a DST change', () => {
    const takes = [0, 1, 2, 2, 3, 13, 14].map(ageDays => buildTake(ageDays));

    const { buckets } = getTopicProgress(takes, 'twoWeeks', getTimeDaysAgo(0));

    expect(buckets.map(({ takeCount }) => takeCount)).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2, 1, 1,
    ]);
  });

  test('accumulates favorites by the day of starring, including those before the range', () => {
    const takes = [buildTake(40, 30), buildTake(10, 1), buildTake(5)];

    const { buckets } = getTopicProgress(takes, 'twoWeeks', getTimeDaysAgo(0));

    expect(buckets.map(({ favoriteTotal }) => favoriteTotal)).toEqual([
      ...Array(12).fill(1),
      2,
      2,
    ]);
  });

  test.each([
    [0, 1, 14],
    [90, 1, 91],
    [91, 7, 14],
    [1000, 14, 72],
  ])(
    'covers a take from %i days ago with buckets of %i days in the range "all"',
    (ageDays, bucketDayCount, bucketCount) => {
      const progress = getTopicProgress(
        [buildTake(ageDays)],
        'all',
        getTimeDaysAgo(0),
      );

      expect(progress.bucketDayCount).toBe(bucketDayCount);
      expect(progress.buckets).toHaveLength(bucketCount);
      expect(
        progress.buckets.filter(({ takeCount }) => takeCount === 1),
      ).toHaveLength(1);
    },
  );

  test('counts a take dated after today as today', () => {
    const { buckets } = getTopicProgress(
      [buildTake(-1, -1)],
      'all',
      getTimeDaysAgo(0),
    );

    expect(buckets.at(-1)).toEqual({ takeCount: 1, favoriteTotal: 1 });
  });
});

describe('findFirstAndLatestTakes', () => {
  test('orders by creation time, not by list order', () => {
    const [middle, first, latest] = [5, 9, 1].map(ageDays =>
      buildTake(ageDays),
    );

    expect(
      findFirstAndLatestTakes(
        buildTopicData({ recordings: [middle, first, latest] }),
      ),
    ).toEqual([first, latest]);
  });

  test('returns two different takes when their times are equal', () => {
    const [latest, first] = [buildTake(1), buildTake(1)];

    expect(
      findFirstAndLatestTakes(buildTopicData({ recordings: [latest, first] })),
    ).toEqual([first, latest]);
  });

  test('returns null for one take and a Focus attempt', () => {
    const attempt = buildTake(0);
    const topicData = buildTopicData({
      recordings: [attempt, buildTake(3)],
      segments: [buildSegment([attempt])],
    });

    expect(findFirstAndLatestTakes(topicData)).toBeNull();
  });
});
