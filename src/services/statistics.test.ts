/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  buildLibrary,
  buildRecording,
  buildSegment,
  buildTopicData,
} from '../../test/fixtures/plainLibrary';
import { countTakesToday, getLibraryStatistics } from './statistics';

declare function setTimeZone(timeZone: string): void;

// DST starts there on 2026-03-08. Date.parse reads a time without an offset as local.
setTimeZone('America/New_York');

function buildTopicWithTakes(...timeTexts: string[]) {
  return buildTopicData({
    recordings: timeTexts.map(text =>
      buildRecording({ createdAt: Date.parse(text) }),
    ),
  });
}

describe('countTakesToday', () => {
  test('counts the takes of all topics within a 23-hour local day', () => {
    const library = buildLibrary(
      buildTopicWithTakes('2026-03-07T23:59', '2026-03-08T00:00'),
      buildTopicWithTakes('2026-03-08T23:59', '2026-03-09T00:00'),
      buildTopicWithTakes(),
    );

    expect(countTakesToday(library, Date.parse('2026-03-08T12:00'))).toBe(2);
  });

  test('returns 0 for the same library on the next day', () => {
    const library = buildLibrary(buildTopicWithTakes('2026-03-08T09:00'));

    expect(countTakesToday(library, Date.parse('2026-03-08T23:59'))).toBe(1);
    expect(countTakesToday(library, Date.parse('2026-03-09T00:00'))).toBe(0);
  });
});

describe('getLibraryStatistics', () => {
  const library = buildLibrary(
    buildTopicWithTakes(
      '2026-03-05T10:00',
      '2026-03-07T23:50',
      '2026-03-09T00:10',
    ),
    buildTopicWithTakes('2026-03-08T12:00', '2026-03-08T13:00'),
  );

  test.each([
    [
      'continues the streak across topics and a DST change',
      '2026-03-09T00:20',
      3,
    ],
    [
      'keeps the streak until a day without takes has ended',
      '2026-03-10T23:59',
      3,
    ],
    ['resets the streak after a day without takes', '2026-03-11T00:00', 0],
  ])('%s', (_, nowText, expectedDayCount) => {
    expect(
      getLibraryStatistics(library, Date.parse(nowText)).streakDayCount,
    ).toBe(expectedDayCount);
  });

  test('lists 15 weeks of daily counts that end with today', () => {
    const { dailyTakeCounts } = getLibraryStatistics(
      library,
      Date.parse('2026-03-10T00:20'),
    );

    expect(dailyTakeCounts).toEqual([...Array(99).fill(0), 1, 0, 1, 2, 1, 0]);
  });

  test('counts a streak that is longer than the activity grid', () => {
    const recordings = Array.from({ length: 400 }, (_, index) =>
      buildRecording({ createdAt: new Date(2026, 2, 9 - index, 8).getTime() }),
    );

    expect(
      getLibraryStatistics(
        buildLibrary(buildTopicData({ recordings })),
        Date.parse('2026-03-09T12:00'),
      ).streakDayCount,
    ).toBe(400);
  });

  test('counts Focus attempts as takes', () => {
    const attempt = buildRecording({ starred: true });
    const topicData = buildTopicData({
      recordings: [attempt, buildRecording()],
      segments: [buildSegment([attempt])],
    });

    expect(getLibraryStatistics(buildLibrary(topicData), 0)).toMatchObject({
      takeCount: 2,
      starredCount: 1,
    });
  });
});
