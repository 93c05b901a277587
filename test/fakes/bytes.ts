export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/* eslint-disable no-bitwise */
/** Returns a 32-bit FNV-1a digest as 64 hexadecimal digits, the length of a SHA-256 digest. */
export function hashBytes(bytes: Uint8Array): string {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let index = 0; index < bytes.length; index++) {
    hash = imul(hash ^ bytes[index], 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(64, '0');
}
