import { notFound, taskBundleSchema, taskSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { loadTaskBundles, showTask } from './load';

export const getTask = query({
  method: 'GET',
  path: '/tasks/:id',
  summary: 'Read a task',
  reply: taskSchema,
  run: (call) => showTask(call, call.id),
});

export const getTaskBundle = query({
  method: 'GET',
  path: '/tasks/:id/bundle',
  summary: 'Read a task with its latest comments, as sync sends it',
  reply: taskBundleSchema,
  async run(call) {
    const [bundle] = await loadTaskBundles(call, [call.id]);
    if (!bundle) throw notFound();
    return bundle;
  },
});
