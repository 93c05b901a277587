import {
  detectAudioFormat,
  getId3TagBytes,
  hasUnsupportedSignature,
} from '../audio/format';
import type { AudioFormat } from '../types/audio';
import type { FileSystem, PickedFile } from '../types/fileDevices';
import { MAX_NAME_LENGTH } from '../types/inputs';
import {
  HEADER_READ_BYTES,
  repairWavFile,
  stageAudioFile,
  type StagedAudio,
} from './audioFiles';
import type { ServiceContext } from './context';
import { describeError, isDiskFullError, UserError } from './errors';
import {
  appendExemplar,
  commitStagedAudio,
  createItemFields,
  prependRecording,
} from './newItems';
import { withTemporaryDirectory } from './temporaryFiles';

const MAX_IMPORT_BYTES = 200 * 1000 * 1000;
const MAX_IMPORT_MS = 4 * 60 * 60 * 1000;
const UNSUPPORTED_MESSAGE = 'Unsupported format';
const UNREADABLE_MESSAGE = 'Could not read audio';
const AUDIO_EXTENSION_PATTERN = /\.(m4a|wav|mp3)$/i;

export type ImportKind = 'recording' | 'exemplar';

interface ImportOptions {
  /** Skips the files that have not started. */
  signal?: AbortSignal;
  onProgress?(finishedCount: number): void;
}

export type ImportResult =
  | { fileName: string; itemId: string; errorMessage: null }
  | { fileName: string; itemId: null; errorMessage: string };

function checkFileSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_BYTES) {
    throw new UserError('File is larger than 200 MB');
  }
}

/** Decides by content, behind any ID3 tag. The name only chooses between the two refusals. */
async function detectFileFormat(
  fileSystem: FileSystem,
  path: string,
  fileName: string,
): Promise<AudioFormat> {
  const header = await fileSystem.readBytes(path, 0, HEADER_READ_BYTES);
  const tagBytes = getId3TagBytes(header);
  const content =
    tagBytes > 0
      ? await fileSystem.readBytes(path, tagBytes, HEADER_READ_BYTES)
      : header;
  if (hasUnsupportedSignature(content)) {
    throw new UserError(UNSUPPORTED_MESSAGE);
  }
  const format = detectAudioFormat(content) ?? detectAudioFormat(header);
  if (!format) {
    const isNamedAudio = AUDIO_EXTENSION_PATTERN.test(fileName);
    throw new UserError(
      isNamedAudio ? UNREADABLE_MESSAGE : UNSUPPORTED_MESSAGE,
    );
  }
  return format;
}

async function stagePickedFile(
  context: ServiceContext,
  pickedFile: PickedFile,
  directory: string,
): Promise<StagedAudio> {
  const { fileSystem, decoder } = context.devices;
  checkFileSize(pickedFile.sizeBytes);
  const copyPath = `${directory}/picked`;
  await pickedFile.copyTo(copyPath);
  checkFileSize(await fileSystem.getFileSize(copyPath));

  // The decoders choose by extension, so it has to match the content.
  const format = await detectFileFormat(fileSystem, copyPath, pickedFile.name);
  const path = `${copyPath}.${format}`;
  await fileSystem.movePath(copyPath, path);
  if (format === 'wav') {
    await repairWavFile(fileSystem, path);
  }
  if ((await decoder.getDurationMs(path)) > MAX_IMPORT_MS) {
    throw new UserError('Audio is longer than 4 hours');
  }
  return stageAudioFile(context, path, format);
}

function createDisplayName(fileName: string): string {
  const baseName = fileName.replace(AUDIO_EXTENSION_PATTERN, '').trim();
  const characters = Array.from((baseName || fileName).normalize('NFC'));
  return characters.slice(0, MAX_NAME_LENGTH).join('');
}

async function importFile(
  context: ServiceContext,
  topicId: string,
  kind: ImportKind,
  pickedFile: PickedFile,
  directory: string,
): Promise<string> {
  const staged = await stagePickedFile(context, pickedFile, directory).catch(
    error => {
      const isCauseKnown = error instanceof UserError || isDiskFullError(error);
      throw isCauseKnown ? error : new UserError(UNREADABLE_MESSAGE);
    },
  );
  const fields = createItemFields(context, topicId, staged.audio);
  const name = createDisplayName(pickedFile.name);
  await commitStagedAudio(context, topicId, staged, topicData =>
    kind === 'recording'
      ? prependRecording(topicData, {
          ...fields,
          name,
          source: 'import',
          sentenceText: null,
          trimmedAt: null,
        })
      : appendExemplar(topicData, {
          ...fields,
          label: name,
          source: 'import',
          ttsText: null,
          ttsVoiceId: null,
          ttsRate: null,
        }),
  );
  return fields.id;
}

/** Imports each file on its own, so one that is refused does not affect the others. */
export async function importFiles(
  context: ServiceContext,
  topicId: string,
  kind: ImportKind,
  pickedFiles: PickedFile[],
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  for (const pickedFile of pickedFiles) {
    const fileName = pickedFile.name;
    onProgress?.(results.length);
    if (signal?.aborted) {
      results.push({ fileName, itemId: null, errorMessage: 'Cancelled' });
      continue;
    }
    try {
      const itemId = await withTemporaryDirectory(
        context.devices.fileSystem,
        directory => importFile(context, topicId, kind, pickedFile, directory),
      );
      results.push({ fileName, itemId, errorMessage: null });
    } catch (error) {
      const errorMessage = describeError(error, 'Could not save the file');
      results.push({ fileName, itemId: null, errorMessage });
    }
  }
  return results;
}
