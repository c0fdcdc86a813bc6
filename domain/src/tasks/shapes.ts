import { z } from 'zod';
import {
  actedAtField,
  dateField,
  idField,
  instant,
  plainDate,
  priorities,
  priorityField,
  textField,
  titleField,
} from '../basics/fields';
import { limits } from '../basics/limits';
import { documentStates } from '../documents/shapes';
import { attachmentSchema } from '../files/attachments';

export const taskStates = ['open', 'in_progress', 'done', 'cancelled'] as const;
export type TaskState = (typeof taskStates)[number];

export const taskRowSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    title: z.string(),
    description: z.string(),
    assignerId: z.string(),
    assignerName: z.string(),
    assigneeId: z.string(),
    assigneeName: z.string(),
    departmentId: z.string().nullable(),
    documentId: z.string().nullable(),
    priority: z.enum(priorities),
    dueDate: plainDate,
    state: z.enum(taskStates),
    createdAt: instant,
    completedAt: instant.nullable(),
    overdue: z.boolean(),
    needsReassignment: z.boolean(),
  })
  .meta({ id: 'TaskRow' });
export type TaskRow = z.infer<typeof taskRowSchema>;

export const taskSchema = taskRowSchema
  .extend({ attachments: z.array(attachmentSchema) })
  .meta({ id: 'Task' });
export type TaskView = z.infer<typeof taskSchema>;

const assigneeId = idField('Choose an assignee');

export const taskInput = z.object({
  title: titleField,
  description: textField('Description', 0, limits.taskDescription).nullish(),
  assigneeId,
  dueDate: dateField,
  priority: priorityField,
  documentId: idField().nullish(),
});

export const taskChangeInput = z
  .object({ state: z.enum(taskStates), assigneeId, dueDate: dateField, actedAt: actedAtField })
  .partial();
export type TaskChangeInput = z.output<typeof taskChangeInput>;

export const dashboardSchema = z
  .object({
    documentsByState: z.record(z.enum(documentStates).exclude(['draft']), z.int()),
    overdueTasks: z.array(z.object({ userId: z.string(), name: z.string(), count: z.int() })),
    pendingByDepartment: z.array(z.object({ departmentId: z.string(), name: z.string(), count: z.int() })),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;
