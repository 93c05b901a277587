import type { FakeDevices } from '../fakes/createFakeDevices';

const INTERCEPTED_METHODS = {
  keyValueStore: ['getMany', 'setMany', 'removeMany', 'getAllKeys'],
  fileSystem: [
    'makeDirectory',
    'listDirectory',
    'getFileSize',
    'readBytes',
    'writeBytes',
    'overwriteBytes',
    'readText',
    'appendText',
    'copyFile',
    'movePath',
    'removePath',
    'hashFile',
    'getFreeBytes',
  ],
} as const;

type AsyncMethods = Record<string, (...args: unknown[]) => Promise<unknown>>;

/**
 * Calls `onCall` before each storage or file call, which fails when it throws.
 * The other fakes write through these methods, so their calls count too.
 * Returns a function that ends the interception.
 */
export function interceptCalls(
  devices: FakeDevices,
  onCall: (callIndex: number, methodName: string) => void,
) {
  let callCount = 0;
  let isActive = true;
  for (const deviceName of ['keyValueStore', 'fileSystem'] as const) {
    const device = devices[deviceName] as unknown as AsyncMethods;
    for (const methodName of INTERCEPTED_METHODS[deviceName]) {
      const method = device[methodName];
      device[methodName] = async (...args) => {
        if (isActive) {
          onCall(callCount++, methodName);
        }
        return method(...args);
      };
    }
  }
  return () => {
    isActive = false;
  };
}
