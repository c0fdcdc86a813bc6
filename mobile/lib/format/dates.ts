import { i18n } from '@/lib/i18n';
import { rememberTexts } from '@/lib/remembered';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const time = { hour: '2-digit', minute: '2-digit' } as const;
const patterns = { day, time, dayAndTime: { ...day, ...time } };

// Making a formatter costs far more than using one, and a Timeline formats hundreds of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(pattern: keyof typeof patterns, instant: string, timeZone: string | undefined): string {
  const key = `${pattern} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...patterns[pattern], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

const recall = rememberTexts();

/** A plain `YYYY-MM-DD` date, which reads the same in every zone. */
export const formatDate = (date: string): string => recall(date, () => format('day', date, 'UTC'));

export const formatDay = (instant: string, timeZone?: string): string => format('day', instant, timeZone);

export const formatTime = (instant: string, timeZone?: string): string => format('time', instant, timeZone);

export const formatDateTime = (instant: string, timeZone?: string): string =>
  format('dayAndTime', instant, timeZone);

export function formatDuration(milliseconds: number): string {
  if (milliseconds < MINUTE) return i18n.t('time.underMinute');
  if (milliseconds < HOUR) return i18n.t('time.minutes', { count: Math.floor(milliseconds / MINUTE) });
  if (milliseconds < DAY) return i18n.t('time.hours', { count: Math.floor(milliseconds / HOUR) });
  return i18n.t('time.days', { count: Math.floor(milliseconds / DAY) });
}
