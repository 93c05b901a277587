/** Returns "1 take" or "1,204 takes". `noun` takes a plain "s" in the plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatMinutes(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Returns a position such as "0:02.6". */
export function formatClockTime(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  return `${formatMinutes(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** Returns "2.6 s" under a minute, and "3:05" from then on. */
export function formatDuration(durationMs: number): string {
  const tenths = Math.round(durationMs / 100);
  return tenths < 600
    ? `${(tenths / 10).toFixed(1)} s`
    : formatMinutes(Math.round(durationMs / 1000));
}

/** Returns IPA between slashes, whether or not the user typed them. Square brackets stay as they are. */
export function formatIpa(ipa: string): string {
  return /^\[.*\]$/s.test(ipa) ? ipa : `/${ipa.replace(/^\/|\/$/g, '')}/`;
}

export function getFirstLine(text: string): string {
  return text.split(/\r?\n|\r/, 1)[0];
}

/** Returns labels such as "3 takes", without the nouns whose count is 0. */
export function formatCounts(countsByNoun: Record<string, number>): string[] {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}

/** Returns "1 topic, 3 takes and 2 tags", or null when every count is 0. */
export function formatCountList(
  countsByNoun: Record<string, number>,
): string | null {
  const labels = formatCounts(countsByNoun);
  const lastLabel = labels.pop() ?? null;
  return labels.length > 0
    ? `${labels.join(', ')} and ${lastLabel}`
    : lastLabel;
}
