import type { Tag } from '../../src/types/records';

export interface SampleTake {
  daysAgo: number;
  isStarred?: boolean;
  /** Replaces "Take N". */
  name?: string;
}

export interface SampleTopic {
  title: string;
  text: string;
  tagNames: string[];
  isFavorite?: boolean;
  exemplarCount: number;
  /** Oldest first. */
  takes: SampleTake[];
  /** Word indexes in the first exemplar, the end being exclusive. */
  focus?: { startIndex: number; endIndex: number; attemptCount: number };
}

export const SAMPLE_TAGS: Pick<Tag, 'name' | 'color'>[] = [
  { name: 'Small talk', color: 'green' },
  { name: 'th', color: 'purple' },
  { name: 'Work', color: 'blue' },
];

/** In list order. */
export const SAMPLE_TOPICS: SampleTopic[] = [
  {
    title: 'Weather',
    text: "It's rather warm today",
    tagNames: ['Small talk', 'th'],
    isFavorite: true,
    exemplarCount: 2,
    takes: [
      { daysAgo: 13 },
      { daysAgo: 13 },
      { daysAgo: 11 },
      { daysAgo: 9, isStarred: true },
      { daysAgo: 6 },
      { daysAgo: 6 },
      { daysAgo: 4 },
      { daysAgo: 2, name: 'Slow and clear' },
      { daysAgo: 1, isStarred: true },
      { daysAgo: 0 },
      { daysAgo: 0, isStarred: true },
    ],
    focus: { startIndex: 1, endIndex: 3, attemptCount: 2 },
  },
  {
    title: 'Quarterly review',
    text: 'Thank you all for coming. This quarter we grew faster than we thought. Let me walk you through the numbers.',
    tagNames: ['Work'],
    exemplarCount: 2,
    takes: [{ daysAgo: 8 }, { daysAgo: 5 }, { daysAgo: 1, isStarred: true }],
  },
  {
    title: 'Ordering coffee',
    text: 'Could I get a flat white to go?',
    tagNames: ['Small talk'],
    exemplarCount: 1,
    takes: [{ daysAgo: 12 }, { daysAgo: 6, isStarred: true }, { daysAgo: 3 }],
  },
  {
    title: 'Thirty-three',
    text: 'Thirty-three thousand feathers',
    tagNames: ['th'],
    exemplarCount: 0,
    takes: [],
  },
];
