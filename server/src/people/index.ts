import type { Endpoint } from '../api/endpoint';
import { cancelInvitation } from './cancel-invitation';
import { editUser } from './edit-user';
import { giveResetCode } from './give-reset-code';
import { invite } from './invite';
import { listInvitations } from './list-invitations';
import { listUsers, showUser } from './list-users';
import { reissueInvitation } from './reissue-invitation';

export const peopleEndpoints: Endpoint[] = [
  listInvitations,
  invite,
  reissueInvitation,
  cancelInvitation,
  listUsers,
  showUser,
  editUser,
  giveResetCode,
];
