import { earliest } from '../../basics/dates';
import type { Colleague } from '../../people/rights';
import type { Change } from '../change';
import { isHandOff, type Hold } from '../record';
import { holdFrom } from './deliver';

/**
 * Passes a document whose last active holder has gone to that department's managers, else to the admins.
 * Returns them, or nobody when the document needs no rescue.
 */
export function rescue(change: Change, staff: Colleague[]): Colleague[] {
  const { holds, state } = change.custody();
  const active = staff.filter((person) => person.active);
  const isManned = (hold: Hold): boolean =>
    hold.type === 'org' || active.some((person) => person.id === hold.id || person.departmentId === hold.id);
  // A partner can still take its hand-off back, so that hold alone does not keep a document safe.
  const isRecallable = (hold: Hold): boolean =>
    change.record.steps.some(
      (step) => step.id === hold.stepId && isHandOff(step) && step.receipt.progress === 'delivered',
    );

  const lost = holds.filter((hold) => !isManned(hold));
  const kept = holds.filter(isManned);
  if (state === 'archived' || lost.length === 0 || !kept.every(isRecallable)) return [];

  const departments = lost.map((hold) =>
    hold.type === 'department' ? hold.id : staff.find((person) => person.id === hold.id)?.departmentId,
  );
  const managers = active.filter(
    (person) => person.role === 'manager' && departments.includes(person.departmentId),
  );
  const heirs = managers.length > 0 ? managers : active.filter((person) => person.role === 'admin');

  const details = {
    action: 'reassign' as const,
    deadline: earliest(lost.map((hold) => hold.deadline)) ?? undefined,
    groupId: heirs.length > 1 ? change.moment.newId() : undefined,
    revision: change.revise(),
  };
  const inherited = heirs.map(({ id, displayName }) => ({
    ...holdFrom(change.addStep(details, { type: 'user', id, name: displayName })),
    stranded: true,
  }));
  change.setHolds([...kept, ...inherited]);
  return heirs;
}

/** Gives a renamed holder its new name. Steps keep the name of their day. */
export function renameHolder(change: Change, id: string, name: string): void {
  const { holds } = change.custody();
  if (holds.some((hold) => hold.id === id && hold.name !== name))
    change.editCustody({ holds: holds.map((hold) => (hold.id === id ? { ...hold, name } : hold)) });
}
