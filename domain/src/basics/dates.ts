import { invalid } from './refusal';

const zones = new Map<string, { calendar: Intl.DateTimeFormat; minute: number; date: string }>();

const newCalendar = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

export function isTimeZone(name: string): boolean {
  try {
    newCalendar(name);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

/** The plain `YYYY-MM-DD` date that an office in this zone has at this instant. */
export function dateIn(timeZone: string, instant: Date): string {
  const zone = zones.get(timeZone) ?? { calendar: newCalendar(timeZone), minute: NaN, date: '' };
  zones.set(timeZone, zone);
  // Intl is slow, and every call asks for today. A date changes only on a whole minute.
  const minute = Math.floor(instant.getTime() / 60_000);
  if (minute !== zone.minute) {
    const [month, day, year] = zone.calendar.format(instant).split('/');
    Object.assign(zone, { minute, date: `${year}-${month}-${day}` });
  }
  return zone.date;
}

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

/** The earliest of some dates, or null when there is none. */
export const earliest = (dates: (string | null)[]): string | null =>
  dates.reduce((first, date) => (date !== null && (first === null || date < first) ? date : first), null);

const pastDateMessages = {
  deadline: 'The deadline must be today or later',
  dueDate: 'The due date cannot be in the past',
};

/** A date that a person is entering. `saved` is the one already stored, which may stay although late. */
export interface EnteredDate {
  field: keyof typeof pastDateMessages;
  today: string;
  saved?: string | null;
}

export const pastDateProblem = (date: string | null | undefined, entry: EnteredDate): string | null =>
  date && date !== entry.saved && date < entry.today ? pastDateMessages[entry.field] : null;

export function requireNotPast(date: string | null | undefined, entry: EnteredDate): void {
  const problem = pastDateProblem(date, entry);
  if (problem) throw invalid(entry.field, problem);
}
