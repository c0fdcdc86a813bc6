import { z } from 'zod';
import { pastDateProblem, type EnteredDate } from './dates';
import { limits } from './limits';
import { cleanText, countCodePoints, isStorable } from './text';

const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** Typed text: trimmed, NFC, and counted in code points. */
export function textField(label: string, min: number, max: number): z.ZodString {
  const range = min > 1 ? `${min} to ${grouped(max)}` : `at most ${grouped(max)}`;
  return z
    .string({ error: (issue) => `${label} ${issue.input == null ? 'is required' : 'must be text'}` })
    .overwrite(cleanText)
    .refine(isStorable, { error: `${label} has a character that cannot be stored`, abort: true })
    .refine((text) => min === 0 || text !== '', { error: `${label} is required`, abort: true })
    .refine((text) => {
      const length = countCodePoints(text);
      return length >= min && length <= max;
    }, `${label} must have ${range} characters`)
    .meta({ minLength: min, maxLength: max });
}

type Optional = z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>>;

/** An empty form field means null; an absent one stays absent, so that a PATCH leaves it alone. */
const optional = (schema: z.ZodString): Optional => schema.transform((text) => text || null).nullish();

export const optionalText = (label: string, max: number): Optional => optional(textField(label, 0, max));

const DATE_MESSAGE = 'Enter a real date as YYYY-MM-DD';
const isDate = (text: string): boolean => z.regexes.date.test(text) && text >= '1900';
const dateText = z.string({ error: DATE_MESSAGE }).trim().meta({ format: 'date' });

export const dateField = dateText
  .refine((text) => text !== '', { error: 'Choose a date', abort: true })
  .refine(isDate, DATE_MESSAGE);
export const optionalDate = optional(dateText.refine((text) => text === '' || isDate(text), DATE_MESSAGE));

/** For forms: the schema, plus the check of a newly entered date against the office's today. */
export function withDateCheck<Schema extends z.ZodObject>(schema: Schema, entry: EnteredDate): Schema {
  return schema.superRefine((values, context) => {
    const message = pastDateProblem(values[entry.field] as string | null | undefined, entry);
    if (message) context.addIssue({ code: 'custom', path: [entry.field], message });
  });
}

export const idField = (message = 'This is not a valid id'): z.ZodString =>
  z.string({ error: message }).regex(/^[\w-]{1,64}$/, message);

// `Date` alone would take "1" and 30 February, and print a far year in a form that no client reads.
const isInstant = (text: string): boolean =>
  z.regexes.date.test(text.slice(0, 10)) && /^\d{4}-/.test(new Date(text).toJSON() ?? '');

/** When a device says that a queued action was made. It is a label only, so a wrong clock refuses nothing. */
export const actedAtField = z
  .string()
  .max(40)
  .refine(isInstant, 'actedAt must be a date and time')
  .transform((text) => new Date(text).toISOString())
  .nullish();

/** A query parameter. Clients send an unset filter as an empty string. */
export const filter = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined, unknown> =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

const LIMIT_MESSAGE = `limit must be a whole number from 1 to ${limits.pageMax}`;

export const pageQuery = z.object({
  limit: filter(
    z.coerce
      .number(LIMIT_MESSAGE)
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(limits.pageMax, LIMIT_MESSAGE),
  ).transform((limit) => limit ?? limits.page),
  cursor: filter(z.string().max(2_000)),
});

export const searchQuery = pageQuery.extend({ q: filter(textField('Search', 0, limits.search)) });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const instant = z.iso.datetime();
export const plainDate = z.iso.date();

export const priorities = ['normal', 'urgent', 'very_urgent'] as const;
export type Priority = (typeof priorities)[number];
export const priorityField = z.enum(priorities, 'Choose a priority');

export const titleField = textField('Title', limits.titleMin, limits.title);
