import * as v from 'valibot';
import { findItem } from '../storage/queries';
import {
  filterChanged,
  mapChanged,
  mergeChanged,
  updateById,
  updateTopicData,
} from '../storage/updates';
import { PracticeTextSchema } from '../types/inputs';
import type { TopicData } from '../types/library';
import type { Exemplar, Topic } from '../types/records';
import type { Voice } from '../types/speechDevices';
import { stageAudioFile, type StagedAudio } from './audioFiles';
import type { ServiceContext } from './context';
import {
  appendExemplar,
  commitStagedAudio,
  createInitialTranscriptFields,
  createItemFields,
} from './newItems';
import { withTemporaryDirectory } from './temporaryFiles';
import {
  NORMAL_SPEECH_RATE,
  resolveVoice,
  synthesizeWithTimeout,
} from './voices';

export interface GenerationRequest {
  text: string;
  /** Null selects the default voice. */
  voiceId: string | null;
  rate: number;
}

type SpeechFields = Pick<Exemplar, 'ttsText' | 'ttsVoiceId' | 'ttsRate'>;

/** Synthesizes the request, and calls `save` while the file is still staged. */
async function withSynthesizedAudio<T>(
  context: ServiceContext,
  request: GenerationRequest,
  save: (staged: StagedAudio, fields: SpeechFields, voice: Voice) => Promise<T>,
): Promise<T> {
  const { devices } = context;
  const text = v.parse(PracticeTextSchema, request.text);
  const voice = await resolveVoice(context, request.voiceId);
  return withTemporaryDirectory(devices.fileSystem, async directory => {
    const path = `${directory}/speech.wav`;
    await synthesizeWithTimeout(
      devices,
      { text, voiceId: voice.id, rate: request.rate },
      path,
    );
    return save(
      await stageAudioFile(context, path, 'wav'),
      { ttsText: text, ttsVoiceId: voice.id, ttsRate: request.rate },
      voice,
    );
  });
}

function createUniqueLabel({ exemplars }: TopicData, name: string): string {
  const labels = new Set(exemplars.map(({ label }) => label));
  let label = name;
  for (let number = 2; labels.has(label); number++) {
    label = `${name} ${number}`;
  }
  return label;
}

/** Returns the id of the new exemplar. */
export function generateExemplar(
  context: ServiceContext,
  topicId: string,
  request: GenerationRequest,
): Promise<string> {
  return withSynthesizedAudio(
    context,
    request,
    async (staged, speechFields, voice) => {
      const fields = createItemFields(context, topicId, staged.audio);
      await commitStagedAudio(context, topicId, staged, topicData =>
        appendExemplar(topicData, {
          ...fields,
          ...speechFields,
          label: createUniqueLabel(topicData, voice.name),
          source: 'tts',
        }),
      );
      return fields.id;
    },
  );
}

/** Returns the generated exemplars that read `text`. One with a text of its own is left out. */
export function listExemplarsReading(
  { exemplars }: TopicData,
  text: string,
): Exemplar[] {
  return exemplars.filter(({ ttsText }) => ttsText === text);
}

/** Replaces the audio and drops the old clips, so that Focus offers to cut them again. */
export function regenerateExemplar(
  context: ServiceContext,
  { id, topicId, ttsVoiceId, ttsRate }: Exemplar,
  text: string,
): Promise<void> {
  const request = {
    text,
    voiceId: ttsVoiceId,
    rate: ttsRate ?? NORMAL_SPEECH_RATE,
  };
  return withSynthesizedAudio(context, request, (staged, speechFields) =>
    context.store.commit(
      library =>
        findItem(library, { topicId, id })
          ? updateTopicData(library, topicId, topicData =>
              mergeChanged(topicData, {
                exemplars: updateById(topicData.exemplars, id, () => ({
                  ...staged.audio,
                  ...speechFields,
                  ...createInitialTranscriptFields(library),
                })),
                segments: mapChanged(topicData.segments, segment =>
                  mergeChanged(segment, {
                    clips: filterChanged(
                      segment.clips,
                      clip => clip.exemplarId !== id,
                    ),
                  }),
                ),
              }),
            )
          : library,
      { files: [staged.file] },
    ),
  );
}

/** True for a generated exemplar whose text is its own, or from before an edit of the topic. */
export function readsOtherText(
  { ttsText }: Exemplar,
  { text }: Topic,
): boolean {
  return ttsText !== null && ttsText !== text;
}
