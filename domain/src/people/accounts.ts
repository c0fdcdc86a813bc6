import { z } from 'zod';
import { filter, idField, instant, searchQuery, textField } from '../basics/fields';
import { limits } from '../basics/limits';
import { cleanText, composeText, countCodePoints, isStorable } from '../basics/text';

export const roles = ['admin', 'manager', 'clerk', 'staff'] as const;
export type Role = (typeof roles)[number];
const roleField = z.enum(roles, 'Choose a role');

export const userProfileSchema = z
  .object({
    id: z.string(),
    orgId: z.string().nullable(),
    departmentId: z.string().nullable(),
    displayName: z.string(),
    email: z.string(),
    role: z.enum(roles).nullable().describe('Null until the account belongs to an organization'),
    active: z.boolean(),
    pushEnabled: z.boolean(),
    actsAsClerk: z.boolean().describe('A clerk, or an admin while there is no active clerk'),
    actsAsManager: z.boolean().describe('A manager, or an admin while there is no active manager'),
  })
  .meta({ id: 'UserProfile' });
export type UserProfile = z.infer<typeof userProfileSchema>;

export const signedInSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userProfileSchema })
  .meta({ id: 'SignedIn' });
export type SignedIn = z.infer<typeof signedInSchema>;

const EMAIL_MESSAGE = 'Enter a valid email address';
export const emailField = z
  .string({ error: EMAIL_MESSAGE })
  .overwrite((email) => cleanText(email).toLowerCase())
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .refine(
    (email) => isStorable(email) && /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/.test(email),
    EMAIL_MESSAGE,
  )
  .meta({ format: 'email' });

// Keyboards differ in how they compose accents, so a password is compared as NFC. It is never trimmed.
const typedPassword = z.string({ error: 'Enter your password' }).overwrite(composeText);
const givenPassword = typedPassword.min(1, 'Enter your password');
const newPassword = typedPassword.refine((password) => {
  const length = countCodePoints(password);
  return length >= limits.passwordMin && length <= limits.password;
}, `A password has ${limits.passwordMin} to ${limits.password} characters`);

const displayName = textField('Name', 1, limits.name);
const secretCode = textField('Code', 1, 200);

export const loginInput = z.object({ email: emailField, password: givenPassword });
export const registerInput = z.object({
  email: emailField,
  password: newPassword,
  displayName,
  signUpCode: textField('Sign-up code', 0, 200).optional(),
});
export const activateInput = z.object({ code: secretCode, password: newPassword, displayName });
export const resetPasswordInput = z.object({ code: secretCode, password: newPassword });
export const changePasswordInput = z.object({ currentPassword: givenPassword, password: newPassword });
export const refreshInput = z.object({ refreshToken: z.string().max(500) });
export const profileInput = z.object({ displayName, pushEnabled: z.boolean() }).partial();

const departmentField = idField('Choose a department').nullish();
export const NEEDS_DEPARTMENT = 'Choose a department: only admins may be without one';
export const lacksDepartment = (role: Role, departmentId: string | null | undefined): boolean =>
  role !== 'admin' && !departmentId;

export const invitationInput = z
  .object({ email: emailField, role: roleField, departmentId: departmentField })
  .refine(({ role, departmentId }) => !lacksDepartment(role, departmentId), {
    path: ['departmentId'],
    error: NEEDS_DEPARTMENT,
  });

export const userInput = z
  .object({ active: z.boolean(), role: roleField, departmentId: departmentField })
  .partial();

export const userQuery = searchQuery.extend({
  departmentId: filter(idField()),
  active: filter(z.enum(['true', 'false'], 'active must be true or false')),
});

export const signUpRuleSchema = z.object({ codeRequired: z.boolean() });
export type SignUpRule = z.infer<typeof signUpRuleSchema>;

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(roles),
    departmentId: z.string().nullable(),
    expiresAt: instant,
    code: z.string().optional().describe('Only in the answer that issues it'),
    link: z.string().optional(),
    mailed: z.boolean().optional(),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const resetCodeSchema = z.object({
  id: z.string(),
  code: z.string().optional().describe('Only in the answer that issues it'),
  link: z.string().optional(),
  expiresAt: instant,
});
export type ResetCode = z.infer<typeof resetCodeSchema>;
