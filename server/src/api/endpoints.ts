import { accountEndpoints } from '../accounts';
import { attachmentEndpoints } from '../attachments';
import { commentEndpoints } from '../comments';
import { getDashboard } from '../dashboard/get-dashboard';
import { documentEndpoints } from '../documents';
import { listInbox } from '../inbox/list-inbox';
import { notificationEndpoints } from '../notifications';
import { organizationEndpoints } from '../organizations';
import { partnerEndpoints } from '../partners';
import { peopleEndpoints } from '../people';
import { listRegister } from '../register/list-register';
import { syncWith } from '../sync/sync';
import { waitForChanges } from '../sync/wait';
import { taskEndpoints } from '../tasks';
import type { Endpoint } from './endpoint';
import { checkHealth, describeApi } from './health';

const calls: Endpoint[] = [
  checkHealth,
  describeApi,
  ...accountEndpoints,
  ...organizationEndpoints,
  ...peopleEndpoints,
  ...partnerEndpoints,
  ...documentEndpoints,
  ...attachmentEndpoints,
  ...commentEndpoints,
  ...notificationEndpoints,
  ...taskEndpoints,
  getDashboard,
  listInbox,
  listRegister,
  waitForChanges,
];

/** Every call of the API. */
export const endpoints: Endpoint[] = [...calls, syncWith(calls)];
