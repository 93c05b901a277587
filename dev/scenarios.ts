import type { BrowserDevices } from './devices/createBrowserDevices';

export interface Scenario {
  /** Fills the scenario's storage on its first use. */
  seed?(devices: BrowserDevices): Promise<void>;
  /** Changes the devices at each launch, after seeding. */
  configure?(devices: BrowserDevices): void;
}

/** Selected with `?scenario=NAME`. Each has its own storage. */
export const SCENARIOS: Record<string, Scenario> = {
  default: {},
  empty: {},
};
