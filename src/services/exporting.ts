import { createExportFileName } from '../text/fileName';
import type { EncodableFormat } from '../types/audio';
import type { Recording } from '../types/records';
import type { ServiceContext } from './context';
import { requireTopicData } from './newItems';
import { createTemporaryDirectory } from './temporaryFiles';

const MIME_TYPES: Record<EncodableFormat, string> = {
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

/** Opens the share sheet with a copy of `recording`, transcoded when its format differs. */
export async function exportRecording(
  { store, devices }: ServiceContext,
  recording: Recording,
  format: EncodableFormat,
): Promise<void> {
  const { fileSystem, trimmer, shareSheet } = devices;
  const { topic } = requireTopicData(store.getLibrary(), recording.topicId);
  const fileName = createExportFileName({
    topicTitle: topic.title,
    recordingName: recording.name,
    createdAt: recording.createdAt,
    format,
  });
  const inputPath = store.resolvePath(recording.filePath);
  // The receiving app may read the file after the sheet has closed, so it stays until the next launch.
  const outputDirectory = await createTemporaryDirectory(fileSystem);
  const outputPath = `${outputDirectory}/${fileName}`;
  if (recording.format === format) {
    await fileSystem.copyFile(inputPath, outputPath);
  } else {
    const range = { startMs: 0, endMs: recording.durationMs };
    await trimmer.convertRange(inputPath, outputPath, range, format);
  }
  await shareSheet.shareFile(outputPath, MIME_TYPES[format]);
}
