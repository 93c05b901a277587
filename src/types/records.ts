import * as v from 'valibot';

/** The version of these schemas, in the store and in backups. */
export const SCHEMA_VERSION = 1;

export const PLAYBACK_SPEEDS = [0.25, 0.5, 0.75, 1] as const;
export const TAG_COLORS = [
  'green',
  'blue',
  'purple',
  'pink',
  'orange',
  'yellow',
  'teal',
  'gray',
] as const;

// Ids and file paths become keys and paths, so their patterns also stop a backup from escaping the library.
export const IdSchema = v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}$/));
const FilePathSchema = v.pipe(
  v.string(),
  v.regex(/^audio\/[0-9a-f-]{36}\.(m4a|wav|mp3)$/),
);
/** Epoch milliseconds. */
const TimeSchema = v.number();

const audioFileEntries = {
  /** Relative to the library directory. The file never changes. */
  filePath: FilePathSchema,
  format: v.picklist(['m4a', 'wav', 'mp3']),
  durationMs: v.number(),
  sizeBytes: v.number(),
  /** The waveform, one base-36 digit per bar. */
  peaks: v.string(),
  loudnessDb: v.number(),
  speechStartMs: v.number(),
};

const audioItemEntries = {
  ...audioFileEntries,
  id: IdSchema,
  topicId: IdSchema,
  starred: v.boolean(),
  starredAt: v.nullable(TimeSchema),
  tagIds: v.array(IdSchema),
  sortIndex: v.number(),
  transcriptStatus: v.picklist(['none', 'pending', 'done', 'failed']),
  transcriptError: v.nullable(
    v.picklist([
      'unavailable',
      'permission_denied',
      'dictation_disabled',
      'no_voice',
      'too_long',
      'text_mismatch',
      'failed',
    ]),
  ),
  transcriptId: v.nullable(IdSchema),
  transcriptText: v.string(),
  createdAt: TimeSchema,
};

export const TopicSchema = v.object({
  id: IdSchema,
  title: v.string(),
  text: v.string(),
  ipa: v.nullable(v.string()),
  tagIds: v.array(IdSchema),
  favorite: v.boolean(),
  sortIndex: v.number(),
  /** The N of the next "Take N", which never repeats. */
  nextTakeNumber: v.number(),
  createdAt: TimeSchema,
  updatedAt: TimeSchema,
  lastPracticedAt: v.nullable(TimeSchema),
});

export const RecordingSchema = v.object({
  ...audioItemEntries,
  name: v.string(),
  source: v.picklist(['mic', 'import']),
  /** The one sentence of the topic text that the take covers, or null for all of it. */
  sentenceText: v.nullable(v.string()),
  /** Its index when the take was recorded, which tells repeated sentences apart. */
  sentenceIndex: v.optional(v.number()),
  trimmedAt: v.nullable(TimeSchema),
});

export const ExemplarSchema = v.object({
  ...audioItemEntries,
  label: v.string(),
  source: v.picklist(['import', 'tts']),
  ttsText: v.nullable(v.string()),
  ttsVoiceId: v.nullable(v.string()),
  ttsRate: v.nullable(v.number()),
});

const SegmentClipSchema = v.variant('status', [
  v.object({
    ...audioFileEntries,
    status: v.literal('ok'),
    exemplarId: IdSchema,
    /** The clip's range within the exemplar. */
    startMs: v.number(),
    endMs: v.number(),
  }),
  v.object({ status: v.literal('no_match'), exemplarId: IdSchema }),
  v.object({
    status: v.literal('removed'),
    exemplarId: IdSchema,
    exemplarLabel: v.string(),
  }),
]);

export const FocusSegmentSchema = v.object({
  id: IdSchema,
  topicId: IdSchema,
  words: v.string(),
  /** Which occurrence of the words was selected, counting from 0 at the start of the text. */
  occurrenceIndex: v.number(),
  sourceOwnerId: IdSchema,
  sourceStartMs: v.number(),
  sourceEndMs: v.number(),
  clips: v.array(SegmentClipSchema),
  /** Recording ids, oldest first. */
  attempts: v.array(IdSchema),
  /** The N of the next "Attempt N". */
  nextAttemptNumber: v.number(),
  createdAt: TimeSchema,
});

/** Immutable, like an audio file: a change writes a transcript with a new id. */
export const TranscriptSchema = v.object({
  id: IdSchema,
  ownerId: IdSchema,
  ownerType: v.picklist(['recording', 'exemplar', 'segment']),
  words: v.array(
    v.object({
      index: v.number(),
      text: v.string(),
      startMs: v.number(),
      endMs: v.number(),
      confidence: v.nullable(v.number()),
    }),
  ),
  isEstimated: v.boolean(),
  locale: v.literal('en-US'),
  createdAt: TimeSchema,
});

export const TagSchema = v.object({
  id: IdSchema,
  name: v.string(),
  color: v.picklist(TAG_COLORS),
});

const TabSettingsSchema = v.object({
  speed: v.picklist(PLAYBACK_SPEEDS),
  loop: v.boolean(),
  seekStepMs: v.picklist([500, 1000]),
  compareMode: v.picklist(['alternating', 'simultaneous']),
  gapMs: v.number(),
  alignFirstWords: v.boolean(),
  splitChannels: v.boolean(),
});

export const TabSettingsByTabSchema = v.object({
  recordings: TabSettingsSchema,
  exemplars: TabSettingsSchema,
  comparison: TabSettingsSchema,
  focus: TabSettingsSchema,
});

export const AppSettingsSchema = v.object({
  recordFormat: v.picklist(['m4a', 'wav']),
  autoTranscribe: v.boolean(),
  /** Estimate word timings from the intended text when recognition cannot run. */
  estimateTimings: v.boolean(),
  silenceThresholdDb: v.number(),
  defaultVoiceId: v.nullable(v.string()),
  handsFreeRoundCount: v.number(),
  handsFreeCompare: v.boolean(),
  autoBackup: v.picklist(['off', 'daily', 'weekly']),
  lastAutoBackupAt: v.nullable(TimeSchema),
  /** Digest of the records in the last automatic backup, to skip an unchanged library. */
  lastAutoBackupDigest: v.nullable(v.string()),
  lastExportAt: v.nullable(TimeSchema),
  keepBackups: v.number(),
});

export type Topic = v.InferOutput<typeof TopicSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;
export type Exemplar = v.InferOutput<typeof ExemplarSchema>;
export type SegmentClip = v.InferOutput<typeof SegmentClipSchema>;
export type FocusSegment = v.InferOutput<typeof FocusSegmentSchema>;
export type Transcript = v.InferOutput<typeof TranscriptSchema>;
export type Tag = v.InferOutput<typeof TagSchema>;
export type TabSettings = v.InferOutput<typeof TabSettingsSchema>;
export type TabSettingsByTab = v.InferOutput<typeof TabSettingsByTabSchema>;
export type AppSettings = v.InferOutput<typeof AppSettingsSchema>;
