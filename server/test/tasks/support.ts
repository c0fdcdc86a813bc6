import { addDays, dateIn } from '@docflow/domain';
import type { Person } from '../support/office';

export const inDays = (days: number) => addDays(dateIn('UTC', new Date()), days);

export const taskFor = (assignee: { id: string }, fields: object = {}) => ({
  title: 'Check the figures',
  assigneeId: assignee.id,
  dueDate: inDays(9),
  priority: 'normal',
  ...fields,
});

export const assign = (assigner: Person, assignee: Person, fields?: object) =>
  assigner.post('/tasks', taskFor(assignee, fields));
