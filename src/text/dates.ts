import moment from 'moment';

function formatByDay(
  timeMs: number,
  nowMs: number,
  todayFormat: string,
  timeSuffix: string,
): string {
  const time = moment(timeMs);
  const dateFormat = time.isSame(nowMs, 'year') ? 'MMM D' : 'MMM D, YYYY';
  return time.calendar(nowMs, {
    sameDay: todayFormat,
    lastDay: `[Yesterday]${timeSuffix}`,
    lastWeek: dateFormat + timeSuffix,
    nextDay: dateFormat + timeSuffix,
    nextWeek: dateFormat + timeSuffix,
    sameElse: dateFormat + timeSuffix,
  });
}

/** Returns "Today 9:38", "Yesterday" or "Jan 8". */
export function formatShortDate(timeMs: number, nowMs: number): string {
  return formatByDay(timeMs, nowMs, '[Today] H:mm', '');
}

/** Returns "Today, 9:38", "Yesterday, 8:12" or "Jan 3, 7:55". */
export function formatDateTime(timeMs: number, nowMs: number): string {
  return formatByDay(timeMs, nowMs, '[Today], H:mm', ', H:mm');
}

/** Returns "just now", "2 hours ago", "yesterday" or "3 days ago". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  if (nowMs - timeMs < 60 * 1000) {
    return 'just now';
  }
  const time = moment(timeMs);
  const now = moment(nowMs);
  if (time.isSame(now, 'day')) {
    // From 22 hours on, moment would say "a day ago".
    const hourCount = now.diff(time, 'hours');
    return hourCount > 1 ? `${hourCount} hours ago` : time.from(now);
  }
  // Counts calendar days, so that the day before yesterday is never "a day ago".
  const dayCount = now.startOf('day').diff(time.startOf('day'), 'days', true);
  return Math.round(dayCount) === 1 ? 'yesterday' : time.from(now);
}
