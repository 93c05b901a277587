import type { KeepAwake } from '../../src/types/devices';

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setKeepAwake(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
