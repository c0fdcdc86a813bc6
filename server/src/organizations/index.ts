import type { Endpoint } from '../api/endpoint';
import { createDepartment } from './create-department';
import { createOrganization } from './create-organization';
import { deleteDepartment } from './delete-department';
import { editOrganization } from './edit-organization';
import { listAudit } from './list-audit';
import { listDepartments } from './list-departments';
import { renameDepartment } from './rename-department';
import { showOrganization } from './show-organization';

export const organizationEndpoints: Endpoint[] = [
  createOrganization,
  showOrganization,
  editOrganization,
  listDepartments,
  createDepartment,
  renameDepartment,
  deleteDepartment,
  listAudit,
];
