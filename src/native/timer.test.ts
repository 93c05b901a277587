import '../../test/native/mockLibraries';
import { timer } from './timer';

test.each([50, 1000, 3600000])(
  'cancels only the chosen timeout of %d ms',
  delayMs => {
    const firedNames: string[] = [];
    const cancelFirst = timer.startTimeout(
      () => firedNames.push('first'),
      delayMs,
    );
    timer.startTimeout(() => firedNames.push('second'), delayMs);
    cancelFirst();
    jest.advanceTimersByTime(delayMs);
    expect(firedNames).toEqual(['second']);
  },
);
