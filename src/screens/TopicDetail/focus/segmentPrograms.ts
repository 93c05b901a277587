import type { Services } from '../../../services/createServices';
import {
  createAlternatingProgram,
  createSingleProgram,
  type Program,
} from '../../../services/playback/programs';
import { listAttempts, listPlayableClips } from '../../../storage/queries';
import type { PlayableClip, TopicData } from '../../../types/library';
import type { FocusSegment } from '../../../types/records';

/** Returns the clip of the chosen exemplar, or else the first clip. */
export function findChosenClip(
  segment: FocusSegment,
  exemplarId: string | null,
): PlayableClip | undefined {
  const clips = listPlayableClips(segment);
  return clips.find(clip => clip.exemplarId === exemplarId) ?? clips.at(0);
}

/** Plays the clip under Focus's loop setting, which is on by default. */
export function playClip(
  { playback }: Services,
  segment: FocusSegment,
  exemplarId: string | null,
): void {
  const audio = findChosenClip(segment, exemplarId);
  if (audio) {
    playback.play(createSingleProgram(segment.topicId, 'focus', { audio }));
  } else {
    playback.stop();
  }
}

/** Returns the clip and the latest attempt in turn, or null when there is neither. */
export function createSegmentProgram(
  topicData: TopicData,
  segment: FocusSegment,
  exemplarId: string | null,
): Program | null {
  const excerpts = [
    findChosenClip(segment, exemplarId),
    listAttempts(topicData, segment).at(0),
  ].flatMap(audio => (audio ? { audio } : []));
  return excerpts.length > 0
    ? createAlternatingProgram(segment.topicId, 'focus', excerpts)
    : null;
}
