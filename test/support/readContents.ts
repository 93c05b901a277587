import { createHash } from 'node:crypto';
import type { AudioFile, AudioItem } from '../../src/types/library';
import type { TestServices } from './launchServices';

/**
 * Returns the records, with each file replaced by its hash and each transcript
 * by its content, so that renaming them makes no difference. Rejects when a
 * record lacks its audio or its transcript, or shares one with another record.
 */
export async function readContents({ store, devices }: TestServices) {
  const { topics, tags, settings, tabSettings } = store.getLibrary();
  const usedNames = new Set<string>();

  function claimName(name: string) {
    if (usedNames.has(name)) {
      throw new Error(`${name} is used twice`);
    }
    usedNames.add(name);
  }

  function readAudio<T extends AudioFile>({ filePath, ...fields }: T) {
    claimName(filePath);
    const bytes = devices.fileSystem.getFileBytes(store.resolvePath(filePath));
    const audioHash = createHash('sha256').update(bytes).digest('hex');
    return { ...fields, audioHash };
  }

  async function readTranscript(transcriptId: string) {
    claimName(transcriptId);
    const [transcript] = await store.readTranscripts([transcriptId]);
    if (transcript?.id !== transcriptId) {
      throw new Error(`Transcript ${transcriptId} is missing`);
    }
    return { ...transcript, id: null };
  }

  async function readItem<T extends AudioItem>(item: T) {
    claimName(item.id);
    return {
      ...readAudio(item),
      transcriptId: null,
      transcript:
        item.transcriptId && (await readTranscript(item.transcriptId)),
    };
  }

  return {
    tags,
    tabSettings,
    // The dates of the last backups belong to the phone, and are not restored.
    settings: {
      ...settings,
      lastAutoBackupAt: null,
      lastAutoBackupDigest: null,
      lastExportAt: null,
    },
    topics: await Promise.all(
      topics.map(async ({ topic, recordings, exemplars, segments }) => ({
        topic,
        recordings: await Promise.all(recordings.map(readItem)),
        exemplars: await Promise.all(exemplars.map(readItem)),
        segments: segments.map(segment => ({
          ...segment,
          clips: segment.clips.map(clip =>
            clip.status === 'ok' ? readAudio(clip) : clip,
          ),
        })),
      })),
    ),
  };
}
