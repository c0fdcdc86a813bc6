import { invitationInput, lacksDepartment, NEEDS_DEPARTMENT } from '@docflow/domain';
import { z } from 'zod';

const { email, role } = invitationInput.shape;

/** A form holds "no department" as an empty string, and the API as null. */
export const placementForm = z
  .object({ role, departmentId: z.string().transform((id) => id || null) })
  .refine((values) => !lacksDepartment(values.role, values.departmentId), {
    path: ['departmentId'],
    error: NEEDS_DEPARTMENT,
  });

export const invitationForm = placementForm.safeExtend({ email });
