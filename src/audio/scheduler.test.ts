import { createScheduler } from './scheduler';

afterEach(() => jest.restoreAllMocks());

/** Returns the indices and a timer's callback in the order in which they ran. */
async function recordEvents(visitMs: number): Promise<(number | 'timer')[]> {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const events: (number | 'timer')[] = [];
  const timer = setTimeout(() => events.push('timer'), 0);
  await createScheduler().forEachIndex(3, index => {
    events.push(index);
    nowMs += visitMs;
  });
  clearTimeout(timer);
  return events;
}

test('yields to pending timers once the time slice expires', async () => {
  expect(await recordEvents(10)).toEqual([0, 1, 'timer', 2]);
});

test('does not yield within a time slice', async () => {
  expect(await recordEvents(1)).toEqual([0, 1, 2]);
});
