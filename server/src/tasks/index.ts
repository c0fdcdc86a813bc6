import type { Endpoint } from '../api/endpoint';
import { assignTask } from './assign-task';
import { changeTask } from './change-task';
import { getTask, getTaskBundle } from './get-task';
import { listOverseenTasks } from './list-tasks';

export const taskEndpoints: Endpoint[] = [assignTask, listOverseenTasks, getTask, getTaskBundle, changeTask];
