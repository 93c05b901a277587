import type { ComponentType } from 'react';
import type { AudioDecoder, Player, Recorder, Trimmer } from './audioDevices';
import type {
  FilePicker,
  FileSystem,
  KeyValueStore,
  ShareSheet,
  Zip,
} from './fileDevices';
import type { Dictionary, Transcriber, Tts } from './speechDevices';

export type Unsubscribe = () => void;

export interface Network {
  /** Reads the system's connection state, and makes no request. */
  isConnected(): Promise<boolean>;
}

export interface Timer {
  /** Returns epoch milliseconds. */
  getTime(): number;
  /** Returns a function that cancels the timeout. */
  startTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** A system prompt over the app does not count as background. */
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

/** An incognito browser view that fills its parent and has no microphone access. */
export interface WebViewProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

/** Every device capability. Each entry point passes its own implementations to App. */
export interface DeviceServices {
  recorder: Recorder;
  player: Player;
  decoder: AudioDecoder;
  trimmer: Trimmer;
  transcriber: Transcriber;
  tts: Tts;
  dictionary: Dictionary;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  zip: Zip;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  network: Network;
  timer: Timer;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  WebView: ComponentType<WebViewProps>;
}
