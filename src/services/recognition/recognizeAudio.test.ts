import {
  createFakeDevices,
  type FakeDevices,
} from '../../../test/fakes/createFakeDevices';
import {
  concatenateSamples,
  createAudioBytes,
  createSilence,
  createSpeechSamples,
} from '../../../test/fixtures/audio';
import { decodeWav } from '../../../test/fixtures/decodeWav';
import type { RecognitionResult } from '../../types/speechDevices';
import { recognizeAudio } from './recognizeAudio';

const AUDIO_PATH = '/app/documents/take.wav';
const TEMPORARY_DIRECTORY = '/app/cache';
const SAMPLES_PER_MS = 16;
const MIN_GAP_SAMPLES = 8000;
const HOUR_MS = 3600000;

let devices: FakeDevices;
let controller: AbortController;

beforeEach(() => {
  devices = createFakeDevices();
  controller = new AbortController();
});

async function recognizeSamples(
  samples: Float32Array,
  durationMs = samples.length / SAMPLES_PER_MS,
) {
  await devices.fileSystem.writeBytes(
    AUDIO_PATH,
    createAudioBytes(samples, 'wav'),
  );
  return recognizeAudio(devices, {
    path: AUDIO_PATH,
    durationMs,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    signal: controller.signal,
  });
}

function listTemporaryFiles(): string[] {
  return devices.fileSystem.listFilePaths(TEMPORARY_DIRECTORY);
}

/** Hears each burst of sound as one utterance named after its duration, so a burst that is cut gets another name. */
function recognizeBursts(samples: Float32Array): RecognitionResult[] {
  const bursts: { startIndex: number; endIndex: number }[] = [];
  samples.forEach((sample, index) => {
    const burst = bursts[bursts.length - 1];
    if (sample === 0) {
      return;
    }
    if (burst && index - burst.endIndex < MIN_GAP_SAMPLES) {
      burst.endIndex = index;
    } else {
      bursts.push({ startIndex: index, endIndex: index });
    }
  });
  return bursts.map(({ startIndex, endIndex }) => {
    const startMs = Math.round(startIndex / SAMPLES_PER_MS);
    const durationMs = Math.round((endIndex - startIndex) / SAMPLES_PER_MS);
    const text = `sentence${durationMs}`;
    return {
      text,
      segments: [{ text, startMs, durationMs, confidence: 0.9 }],
      isComplete: true,
    };
  });
}

const PLATFORM_SHAPES: [
  string,
  (utterances: RecognitionResult[]) => RecognitionResult[],
][] = [
  [
    'iOS with resets and a repeated final result',
    utterances => [
      ...utterances.flatMap(utterance => [
        { ...utterance, segments: [], isComplete: false },
        utterance,
      ]),
      ...utterances.slice(-1),
    ],
  ],
  [
    'iOS with cumulative results',
    utterances =>
      utterances.map((_, index) => {
        const segments = utterances
          .slice(0, index + 1)
          .flatMap(utterance => utterance.segments);
        return {
          text: segments.map(({ text }) => text).join(' '),
          segments,
          isComplete: true,
        };
      }),
  ],
  [
    'iOS with times that restart',
    utterances =>
      utterances.map((utterance, index) => ({
        ...utterance,
        segments: utterance.segments.map(segment => ({
          ...segment,
          startMs: index === 0 ? segment.startMs : 0,
        })),
      })),
  ],
  [
    'Android without end times',
    utterances =>
      utterances.map(utterance => ({
        ...utterance,
        segments: utterance.segments.map(segment => ({
          ...segment,
          durationMs: null,
        })),
      })),
  ],
];

test.each(PLATFORM_SHAPES)(
  'scenario 16: 150 s of speech with 3 s pauses keeps every sentence in order on %s',
  async (_, shapeResults) => {
    jest
      .spyOn(devices.transcriber, 'transcribeFile')
      .mockImplementation(async path => {
        const { samples } = decodeWav(devices.fileSystem.getFileBytes(path));
        return shapeResults(recognizeBursts(samples));
      });
    const expectedWords = [];
    const parts = [];
    for (
      let startMs = 0, durationMs = 3000;
      startMs < 150000;
      durationMs += 100
    ) {
      expectedWords.push({
        text: `sentence${durationMs}`,
        startMs,
        endMs: startMs + durationMs,
        confidence: 0.9,
      });
      parts.push(createSpeechSamples(durationMs), createSilence(3000));
      startMs += durationMs + 3000;
    }
    expect(await recognizeSamples(concatenateSamples(...parts))).toEqual({
      kind: 'timed',
      words: expectedWords,
    });
  },
);

test('decodes under 50 s at a time, even when the speech has no pause', async () => {
  await recognizeSamples(createSpeechSamples(120000));
  const { decodedRanges } = devices.decoder;
  expect(
    Math.max(...decodedRanges.map(range => range.endMs - range.startMs)),
  ).toBeLessThan(50000);
  expect(decodedRanges[decodedRanges.length - 1].endMs).toBe(120000);
});

test('stops at the end of the audio when durationMs overstates it', async () => {
  await recognizeSamples(createSpeechSamples(1000), HOUR_MS);
  expect(devices.transcriber.transcribedPaths).toHaveLength(1);
});

test('returns no words for silence', async () => {
  expect(await recognizeSamples(createSilence(60000))).toEqual({
    kind: 'timed',
    words: [],
  });
});

test('returns the text of every chunk when the recognizer has no timings', async () => {
  devices.transcriber.hasTimings = false;
  expect(await recognizeSamples(createSpeechSamples(60000))).toEqual({
    kind: 'untimed',
    text: "It's rather warm It's rather warm",
  });
});

test('removes the chunk files after success', async () => {
  await recognizeSamples(createSpeechSamples(60000));
  expect(listTemporaryFiles()).toEqual([]);
});

test('removes the chunk file when the recognizer fails', async () => {
  devices.transcriber.errorCode = 'failed';
  await expect(
    recognizeSamples(createSpeechSamples(1000)),
  ).rejects.toMatchObject({ code: 'failed' });
  expect(listTemporaryFiles()).toEqual([]);
});

test('rejects before decoding when recognition is unavailable', async () => {
  devices.transcriber.errorCode = 'unavailable';
  await expect(
    recognizeSamples(createSpeechSamples(1000)),
  ).rejects.toMatchObject({ code: 'unavailable' });
  expect(devices.decoder.decodedRanges).toEqual([]);
});

test('cancels and fails a transcribeFile call that never settles', async () => {
  jest
    .spyOn(devices.transcriber, 'transcribeFile')
    .mockReturnValue(new Promise(() => {}));
  const cancelSpy = jest.spyOn(devices.transcriber, 'cancelTranscription');
  const rejection = recognizeSamples(createSpeechSamples(1000)).catch(
    error => error,
  );
  await devices.timer.advanceTime(HOUR_MS);
  expect(await rejection).toMatchObject({
    code: 'failed',
    message: expect.stringContaining('timeoutMs'),
  });
  expect(cancelSpy).toHaveBeenCalledTimes(1);
  expect(listTemporaryFiles()).toEqual([]);
});

test('leaves no timeout or abort listener that could cancel a later job', async () => {
  const cancelSpy = jest.spyOn(devices.transcriber, 'cancelTranscription');
  await recognizeSamples(createSpeechSamples(1000));
  controller.abort();
  await devices.timer.advanceTime(HOUR_MS);
  expect(cancelSpy).not.toHaveBeenCalled();
});

test('cancels the running chunk and starts no other on abort', async () => {
  devices.transcriber.delayMs = 5000;
  const cancelSpy = jest.spyOn(devices.transcriber, 'cancelTranscription');
  const rejection = recognizeSamples(createSpeechSamples(60000)).catch(
    error => error,
  );
  await devices.timer.advanceTime(1000);
  controller.abort();
  expect(await rejection).toEqual(new Error('Recognition was aborted'));
  await devices.timer.advanceTime(HOUR_MS);
  expect(cancelSpy).toHaveBeenCalledTimes(1);
  expect(devices.transcriber.transcribedPaths).toHaveLength(1);
  expect(listTemporaryFiles()).toEqual([]);
});

test('asks for no permission when the signal is already aborted', async () => {
  const prepareSpy = jest.spyOn(devices.transcriber, 'prepareRecognition');
  controller.abort();
  await expect(recognizeSamples(createSpeechSamples(1000))).rejects.toThrow(
    'aborted',
  );
  expect(prepareSpy).not.toHaveBeenCalled();
});
