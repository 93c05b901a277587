import moment from 'moment';
import sanitizeFileName from 'sanitize-filename';
import type { AudioFormat } from '../types/audio';

const MAX_FILE_NAME_BYTES = 255;

/** Makes a Windows device name such as "CON" an ordinary name. */
const ESCAPE_PREFIX = '_';

/** DEL, noncharacters, and format characters other than the joiners that emoji and Persian need. */
const UNSAFE_CHARACTER = /^(?!\u200c|\u200d)[\u007f\ufffe\uffff\p{Cf}]$/u;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

export interface ExportFileNameParts {
  topicTitle: string;
  recordingName: string;
  /** Epoch milliseconds. */
  createdAt: number;
  format: AudioFormat;
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '%').length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = Array.from(text);
  while (countUtf8Bytes(characters.join('')) > maxBytes) {
    characters.pop();
  }
  return characters.join('').trimEnd();
}

function sanitizePart(text: string): string {
  const visibleText = Array.from(text.normalize('NFC'))
    .filter(
      character =>
        !UNSAFE_CHARACTER.test(character) && !LONE_SURROGATE.test(character),
    )
    .join('');
  // Without the prefix, sanitize-filename erases a part such as "Con" or "Aux".
  return sanitizeFileName(ESCAPE_PREFIX + visibleText, { replacement: ' ' })
    .slice(ESCAPE_PREFIX.length)
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
}

/** Returns `<topic>-<take>-<local date>.<format>`, valid on iOS, Android and Windows. */
export function createExportFileName({
  topicTitle,
  recordingName,
  createdAt,
  format,
}: ExportFileNameParts): string {
  const suffix = `-${moment(createdAt).format('YYYY-MM-DD')}.${format}`;
  const availableBytes =
    MAX_FILE_NAME_BYTES - `${ESCAPE_PREFIX}-${suffix}`.length;
  const fullTopic = sanitizePart(topicTitle) || 'Topic';
  const fullTake = sanitizePart(recordingName) || 'Take';
  // Each part gets half of the bytes, and whatever the other leaves.
  const take = truncateToBytes(
    fullTake,
    Math.max(availableBytes / 2, availableBytes - countUtf8Bytes(fullTopic)),
  );
  const topic = truncateToBytes(
    fullTopic,
    availableBytes - countUtf8Bytes(take),
  );
  const fileName = `${topic}-${take}${suffix}`;
  // Windows also reserves a device name followed by a period, as in "Con. law".
  return sanitizeFileName(fileName) === fileName
    ? fileName
    : ESCAPE_PREFIX + fileName;
}
