import { organizationSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { viewOrganization } from './organization';

export const showOrganization = query({
  method: 'GET',
  path: '/organizations/:id',
  summary: "Read one's own organization, with this year's next number",
  reply: organizationSchema,
  run: (call) => viewOrganization(call, call.id),
});
