import { dateIn } from '../basics/dates';
import { conflict, forbidden, type Refusal } from '../basics/refusal';
import { unfinishedTaskStates } from '../lists/inbox';
import type { UserProfile } from '../people/accounts';
import { may, type Rights } from '../people/rights';
import type { TaskRow } from './shapes';

type Person = Rights & Pick<UserProfile, 'id' | 'orgId' | 'departmentId'>;
type Task = Pick<TaskRow, 'orgId' | 'assignerId' | 'assigneeId' | 'departmentId' | 'state'>;

/** A manager oversees their own department, an admin every one. */
export const overseesDepartment = (person: Person, departmentId: string | null): boolean =>
  may.administer(person) || (may.assignTasks(person) && person.departmentId === departmentId);

export const seesTask = (task: Task, person: Person): boolean =>
  task.orgId === person.orgId &&
  (task.assigneeId === person.id ||
    task.assignerId === person.id ||
    overseesDepartment(person, task.departmentId));

export const taskMovedOn = (): Refusal => conflict('task_moved_on', 'This task has moved on');

export const taskActions = [
  'in_progress',
  'done',
  'reassign',
  'reschedule',
  'cancel',
  'comment',
  'attach',
] as const;
export type TaskAction = (typeof taskActions)[number];

/** Why someone who sees the task cannot take this action now, or null when they can. */
export function taskRefusal(action: TaskAction, task: Task, person: Person): Refusal | null {
  if (action === 'comment' || action === 'attach') return task.state === 'cancelled' ? taskMovedOn() : null;
  if (action === 'in_progress' || action === 'done') {
    if (task.assigneeId !== person.id) return forbidden('Only its assignee can move a task forward');
  } else if (
    !overseesDepartment(person, task.departmentId) &&
    !(task.assignerId === person.id && may.assignTasks(person))
  ) {
    return forbidden('Only a manager can change or cancel a task');
  }
  return unfinishedTaskStates.includes(task.state) ? null : taskMovedOn();
}

export const offeredTaskActions = (task: Task, person: Person): TaskAction[] =>
  taskActions.filter((action) => action !== task.state && taskRefusal(action, task, person) === null);

/** From 24 hours before the due date begins in the organization's zone. */
export const isReminderDue = (dueDate: string, timeZone: string, now: Date): boolean =>
  dueDate <= dateIn(timeZone, new Date(now.getTime() + 86_400_000));
