import { z } from 'zod';
import { instant } from '../basics/fields';

export const notificationKinds = [
  'doc_received',
  'task_assigned',
  'task_due',
  'doc_returned',
  'partner_request',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(notificationKinds),
    refId: z.string().describe('The document, task or partner link'),
    read: z.boolean(),
    at: instant,
    title: z.string().describe("The document's or task's title, or the partner's name"),
    fromName: z.string().nullable(),
    stranded: z.int().nullable().describe('How many documents passed to this user because their holder left'),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = z.object({
  items: z.array(notificationSchema),
  next: z.string().nullable(),
  unread: z.int().describe('Counts up to 100'),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
