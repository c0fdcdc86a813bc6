import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;

/** A call that the rules do not allow, with the HTTP status that the API answers. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}

export const MOVED_ON = 'This document has moved on';

/** One answer for "does not exist" and "not yours to see", so that neither can be told from the other. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', 'This does not exist, or you no longer have access to it');

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(422, 'invalid', message, { [field]: message });

/** Parses input from outside, or refuses it with one message per field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) fields[String(path[0] ?? 'body')] ??= message;
  throw new Refusal(422, 'invalid', result.error.issues[0]?.message ?? 'Invalid input', fields);
}
