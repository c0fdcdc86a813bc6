import type { Role, UserProfile } from './accounts';

export type Rights = Pick<UserProfile, 'role' | 'actsAsClerk' | 'actsAsManager'>;

/** A member of an organization, as the rules see them at the moment of a call. */
export interface Viewer extends Rights {
  id: string;
  orgId: string;
  departmentId: string | null;
  displayName: string;
  /** Departments and the registry that they have left, each with the tick at which they left. */
  former: Record<string, number>;
}

/** One person in an organization's staff list. */
export interface Colleague {
  id: string;
  displayName: string;
  departmentId: string | null;
  role: Role;
  active: boolean;
}

/** Admins stand in for a role that no active colleague has. Returns each colleague's rights. */
export function standInRule(staff: Colleague[]): (person: Colleague) => Omit<Rights, 'role'> {
  const filled = new Set(staff.filter((person) => person.active).map((person) => person.role));
  const actsAs = (role: Role, person: Colleague): boolean =>
    person.active && (person.role === role || (person.role === 'admin' && !filled.has(role)));
  return (person) => ({ actsAsClerk: actsAs('clerk', person), actsAsManager: actsAs('manager', person) });
}

/** The ids under which a document reaches this person: their own, their department's, their registry's. */
export const audiencesOf = (
  person: Pick<UserProfile, 'id' | 'orgId' | 'departmentId' | 'actsAsClerk'>,
): string[] =>
  [person.id, person.departmentId, person.actsAsClerk ? person.orgId : null].filter((id) => id !== null);

const oversees = (rights: Rights): boolean => rights.role === 'admin' || rights.actsAsManager;

/** What a role may do, whatever the document or task. */
export const may = {
  administer: (rights: Rights): boolean => rights.role === 'admin',
  createDocuments: (rights: Rights): boolean => rights.actsAsClerk || rights.actsAsManager,
  decide: (rights: Rights): boolean => rights.actsAsManager,
  readRegister: (rights: Rights): boolean => rights.actsAsClerk,
  assignTasks: oversees,
  seeDashboard: oversees,
};
