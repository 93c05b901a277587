import type {
  AppSettings,
  Exemplar,
  FocusSegment,
  Recording,
  SegmentClip,
  TabSettingsByTab,
  Tag,
  Topic,
} from './records';

/** A topic with everything that it owns. Each list is in the user's order. */
export interface TopicData {
  topic: Topic;
  /** Takes and Focus attempts. */
  recordings: Recording[];
  exemplars: Exemplar[];
  segments: FocusSegment[];
}

/**
 * Immutable. A change replaces only the objects on the path to the changed
 * record, so comparing references finds what to write and what to render.
 */
export interface Library {
  topics: TopicData[];
  tags: Tag[];
  settings: AppSettings;
  tabSettings: TabSettingsByTab;
}

export type TabName = keyof TabSettingsByTab;

export type AudioItem = Recording | Exemplar;

/** The fields that recordings and exemplars share. */
export type AudioItemFields = Pick<
  Recording,
  Exclude<keyof Recording & keyof Exemplar, 'source'>
>;

/** Identifies a recording, an exemplar or a segment. Each of those records is its own reference. */
export interface RecordReference {
  topicId: string;
  id: string;
}

export type AudioFile = Pick<
  Recording,
  | 'filePath'
  | 'format'
  | 'durationMs'
  | 'sizeBytes'
  | 'peaks'
  | 'loudnessDb'
  | 'speechStartMs'
>;

export type PlayableClip = Extract<SegmentClip, { status: 'ok' }>;

export type TranscriptError = NonNullable<Recording['transcriptError']>;
