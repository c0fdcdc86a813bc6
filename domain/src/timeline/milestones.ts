import type { DocumentState, StepView } from '../documents/shapes';

export interface Milestone {
  state: DocumentState;
  reached: boolean;
}

/** The way from draft to completion. Approval is optional, so it shows only where it happened. */
export function milestonesOf(state: DocumentState, steps: StepView[]): Milestone[] {
  const closed = state === 'completed' || state === 'archived';
  const approved = state === 'approved' || steps.some(({ action }) => action === 'approve');
  const decision = state === 'returned' ? state : approved && state !== 'in_circulation' ? 'approved' : null;
  return [
    { state: 'draft', reached: true },
    { state: 'in_circulation', reached: state !== 'draft' },
    ...(decision ? [{ state: decision, reached: true } as const] : []),
    { state: closed ? state : 'completed', reached: closed },
  ];
}
