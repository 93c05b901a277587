import { createFakeKeepAwake } from '../../test/fakes/keepAwake';
import { createWakeLock } from './wakeLock';

test('keeps the screen on until every holder has released, however often', () => {
  const keepAwake = createFakeKeepAwake();
  const { acquireWakeLock } = createWakeLock(keepAwake);
  const [releaseFirst, releaseSecond] = [acquireWakeLock(), acquireWakeLock()];
  releaseFirst();
  releaseFirst();
  expect(keepAwake.isEnabled).toBe(true);
  releaseSecond();
  expect(keepAwake.isEnabled).toBe(false);
});
