import { account } from './account';
import { admin } from './admin';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { files } from './files';
import { notifications } from './notifications';
import { sync } from './sync';
import { tasks } from './tasks';
import { timeline } from './timeline';

/** Keyed by the English sentences of the domain and the server, so English needs no entries. */
const messages: Record<string, string> = {};

export const en = {
  common,
  account,
  admin,
  documents,
  timeline,
  files,
  sync,
  tasks,
  dashboard,
  notifications,
  messages,
};
