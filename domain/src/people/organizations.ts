import { z } from 'zod';
import { isTimeZone } from '../basics/dates';
import { instant, textField } from '../basics/fields';
import { limits } from '../basics/limits';

export const organizationTypes = ['agency', 'ministry', 'province', 'ngo'] as const;
export type OrganizationType = (typeof organizationTypes)[number];

export const organizationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    code: z.string(),
    type: z.enum(organizationTypes),
    timeZone: z.string(),
    createdAt: instant,
    nextNumber: z.int().optional().describe("This year's next reference number; not sent by sync"),
  })
  .meta({ id: 'Organization' });
export type Organization = z.infer<typeof organizationSchema>;

const CODE_MESSAGE = 'A code has 3 to 10 letters (A-Z) or digits';
const codeField = z
  .string({ error: CODE_MESSAGE })
  .trim()
  .regex(/^[A-Za-z0-9]{3,10}$/, CODE_MESSAGE)
  .toUpperCase();
const nameField = textField('Name', 1, limits.name);
const ZONE_MESSAGE = 'Choose a time zone, such as Asia/Bangkok';
const timeZoneField = z.string({ error: ZONE_MESSAGE }).trim().max(64).refine(isTimeZone, ZONE_MESSAGE);
const NUMBER_MESSAGE = 'The next number is a whole number from 1 to 99,999,999';

export const organizationInput = z.object({
  name: nameField,
  type: z.enum(organizationTypes, 'Choose a type'),
  code: codeField,
  timeZone: timeZoneField.optional(),
});

export const organizationChangeInput = z
  .object({
    name: nameField,
    timeZone: timeZoneField,
    nextNumber: z.int(NUMBER_MESSAGE).min(1, NUMBER_MESSAGE).max(99_999_999, NUMBER_MESSAGE),
  })
  .partial();

export const departmentSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    name: z.string(),
    createdAt: instant,
    userCount: z.int().describe('Deactivated users and open invitations count too'),
  })
  .meta({ id: 'Department' });
export type Department = z.infer<typeof departmentSchema>;
export const departmentInput = z.object({ name: nameField });

export const linkStates = ['pending', 'active', 'rejected', 'revoked'] as const;
export type LinkState = (typeof linkStates)[number];

export const partnerLinkSchema = z
  .object({
    id: z.string(),
    fromOrgId: z.string(),
    toOrgId: z.string(),
    state: z.enum(linkStates),
    createdAt: instant,
    requestedByName: z.string(),
    partner: organizationSchema.pick({ id: true, name: true, code: true, type: true }),
  })
  .meta({ id: 'PartnerLink' });
export type PartnerLink = z.infer<typeof partnerLinkSchema>;
export const partnerInput = z.object({ code: codeField });

export const auditActions = [
  'organization_changed',
  'department_created',
  'department_renamed',
  'department_deleted',
  'user_invited',
  'invitation_reissued',
  'invitation_cancelled',
  'user_joined',
  'role_changed',
  'department_changed',
  'user_deactivated',
  'user_reactivated',
  'reset_code_issued',
  'link_requested',
  'link_accepted',
  'link_rejected',
  'link_revoked',
  'draft_deleted',
  'file_withdrawn',
] as const;
export type AuditAction = (typeof auditActions)[number];

export const auditEntrySchema = z
  .object({
    id: z.string(),
    action: z.enum(auditActions),
    actorName: z.string().describe("The person, or for a partner's act the partner's name"),
    subject: z.string().describe('The name, email or number of what was acted on'),
    detail: z.string().nullable(),
    at: instant,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
