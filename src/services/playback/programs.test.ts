import { EMPTY_LIBRARY } from '../../storage/defaults';
import type { AudioFile } from '../../types/library';
import type { TabSettings } from '../../types/records';
import { createComparisonProgram } from './programs';

const AUDIO: AudioFile = {
  filePath: 'audio/file.wav',
  format: 'wav',
  durationMs: 2000,
  sizeBytes: 1,
  peaks: '',
  loudnessDb: -22,
  speechStartMs: 0,
};

function createTracks(
  take: Partial<AudioFile>,
  exemplar: Partial<AudioFile>,
  settings: Partial<TabSettings> = {},
) {
  return createComparisonProgram(
    'topic',
    { audio: { ...AUDIO, ...take } },
    { audio: { ...AUDIO, ...exemplar } },
    { ...EMPTY_LIBRARY.tabSettings.comparison, ...settings },
  ).steps.flat();
}

function getOutputLevelsDb(takeDb: number, exemplarDb: number) {
  const [take, exemplar] = createTracks(
    { loudnessDb: takeDb },
    { loudnessDb: exemplarDb },
  );
  return [
    takeDb + 20 * Math.log10(take.gain),
    exemplarDb + 20 * Math.log10(exemplar.gain),
  ];
}

test.each([-10, -35, -52])(
  'plays a take of %i dB as loud as the exemplar',
  takeDb => {
    const [takeOutputDb, exemplarOutputDb] = getOutputLevelsDb(takeDb, -18);
    expect(takeOutputDb).toBeCloseTo(exemplarOutputDb);
  },
);

test('keeps the exemplar audible beside a silent take, and the take silent', () => {
  const [takeOutputDb, exemplarOutputDb] = getOutputLevelsDb(-100, -18);
  expect(exemplarOutputDb).toBeGreaterThan(-35);
  expect(takeOutputDb).toBeLessThan(-70);
});

test('starts simultaneous tracks at 0 and centered by default', () => {
  const tracks = createTracks(
    { speechStartMs: 900 },
    {},
    { compareMode: 'simultaneous' },
  );
  expect(tracks).toMatchObject([
    { startMs: 0, pan: 0 },
    { startMs: 0, pan: 0 },
  ]);
});

test.each([0, 60, 280, 700])(
  'lines up the first words with an exemplar that speaks at %i ms',
  speechStartMs => {
    const [take, exemplar] = createTracks(
      { speechStartMs: 900 },
      { speechStartMs },
      { compareMode: 'simultaneous', alignFirstWords: true },
    );
    expect(exemplar.startMs).toBeGreaterThanOrEqual(0);
    expect(900 - take.startMs).toBe(speechStartMs - exemplar.startMs);
  },
);

test('splits the take to the left and the exemplar to the right', () => {
  const tracks = createTracks(
    {},
    {},
    { compareMode: 'simultaneous', splitChannels: true },
  );
  expect(tracks.map(({ pan }) => pan)).toEqual([-1, 1]);
});
