import type { Endpoint } from '../api/endpoint';
import { activate } from './activate';
import { changePassword } from './change-password';
import { editProfile, showProfile } from './edit-profile';
import { logIn } from './log-in';
import { logOut } from './log-out';
import { refresh } from './refresh';
import { register, showSignUpRule } from './register';
import { resetPassword } from './reset-password';

export const accountEndpoints: Endpoint[] = [
  showSignUpRule,
  register,
  logIn,
  refresh,
  logOut,
  activate,
  resetPassword,
  changePassword,
  showProfile,
  editProfile,
];
