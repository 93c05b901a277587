import { getAxisMax, getChartGeometry } from './chartGeometry';

describe('getAxisMax', () => {
  test.each([
    [0, 0, 2],
    [7, 4, 8],
    [3, 41, 50],
  ])(
    'fits %i takes and %i favorites under %i',
    (takeCount, favoriteTotal, expectedMax) => {
      expect(getAxisMax([{ takeCount, favoriteTotal }])).toBe(expectedMax);
    },
  );
});

describe('getChartGeometry', () => {
  test('draws bars and the line on one scale, with no bar for an empty day', () => {
    const buckets = [
      { takeCount: 0, favoriteTotal: 0 },
      { takeCount: 4, favoriteTotal: 1 },
    ];

    expect(getChartGeometry(buckets, 200, 100)).toEqual({
      bars: [{ x: 119, y: 0, width: 62, height: 100 }],
      linePoints: '50,100 150,75',
    });
  });
});
