import { createTone } from './tone';

test('starts and ends at zero, so that it does not click', () => {
  const samples = createTone(1000, 100, 16000);
  expect(samples).toHaveLength(1600);
  expect(Math.max(...samples)).toBeCloseTo(1);
  expect([...samples.subarray(0, 16), ...samples.subarray(-16)]).toEqual(
    Array(32).fill(expect.closeTo(0)),
  );
});
