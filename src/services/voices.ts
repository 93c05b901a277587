import { findById } from '../storage/queries';
import type { DeviceServices } from '../types/devices';
import type { Voice } from '../types/speechDevices';
import type { ServiceContext } from './context';
import { UserError } from './errors';
import type { PlaybackService } from './playback/playbackService';
import { createTemporaryDirectory } from './temporaryFiles';

export const NO_VOICE_MESSAGE = 'Install an English voice in system settings';
export const NORMAL_SPEECH_RATE = 1;
const SAMPLE_TEXT = 'Listen to my voice, then say it back.';
/** Covers loading the voice on first use. */
const BASE_TIMEOUT_MS = 30000;
/** About the time that the slowest rate takes to say one character. */
const TIMEOUT_MS_PER_CHARACTER = 150;

/** Returns the first of `preferredIds` that is installed, or else the system's best voice. */
export function selectVoice(
  voices: Voice[],
  ...preferredIds: (string | null)[]
): Voice | undefined {
  return (
    preferredIds.map(id => findById(voices, id)).find(Boolean) ?? voices[0]
  );
}

/** Returns the voice `voiceId`, or the default voice when that one is null or was uninstalled. */
export async function resolveVoice(
  { devices, store }: ServiceContext,
  voiceId: string | null,
): Promise<Voice> {
  const voice = selectVoice(
    await devices.tts.listVoices(),
    voiceId,
    store.getLibrary().settings.defaultVoiceId,
  );
  if (!voice) {
    throw new UserError(NO_VOICE_MESSAGE);
  }
  return voice;
}

/** Rejects when the synthesizer never answers, which would otherwise block its caller for good. */
export function synthesizeWithTimeout(
  { tts, timer }: DeviceServices,
  { text, voiceId, rate }: { text: string; voiceId: string; rate: number },
  outputPath: string,
): Promise<void> {
  const timeoutMs = BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER;
  return new Promise((resolve, reject) => {
    const cancelTimeout = timer.startTimeout(
      () => reject(new Error(`Synthesis exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    tts
      .synthesizeSpeech(text, voiceId, rate, outputPath)
      .finally(cancelTimeout)
      .then(resolve, reject);
  });
}

export async function playVoiceSample(
  { devices, playback }: ServiceContext & { playback: PlaybackService },
  voiceId: string,
  rate: number,
): Promise<void> {
  const directory = await createTemporaryDirectory(devices.fileSystem);
  const filePath = 'sample.wav';
  const path = `${directory}/${filePath}`;
  await synthesizeWithTimeout(
    devices,
    { text: SAMPLE_TEXT, voiceId, rate },
    path,
  );
  const endMs = await devices.decoder.getDurationMs(path);
  playback.play({
    source: { directory },
    tab: 'exemplars',
    overrides: { speed: 1, loop: false },
    steps: [[{ filePath, startMs: 0, endMs, gain: 1, pan: 0 }]],
  });
}
