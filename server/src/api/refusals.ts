import { forbidden, may, Refusal, type Rights } from '@docflow/domain';

/** 409 for a value that must be unique, with the message beside its form field. */
export const taken = (field: string, message: string): Refusal =>
  new Refusal(409, `${field}_taken`, message, { [field]: message });

export function requireAdmin(actor: Rights): void {
  if (!may.administer(actor)) throw forbidden('Only an administrator can do this');
}
