import type { StepView } from '../documents/shapes';

/** How long one holder had the document. `until` is null while they still have it. */
export interface Stay {
  from: string;
  until: string | null;
}

/**
 * The stay that each step began, by the step's id. A recall begins its sender's; a copy begins none.
 * Completion ends a stay, although the hold remains, so that a finished document stops counting.
 */
export function staysOf(steps: StepView[]): Map<string, Stay> {
  const stays = new Map<string, Stay>();
  const atPartners = new Map<string, StepView[]>();
  let atHome: StepView[] = [];

  const begin = (step: StepView): void => {
    stays.set(step.id, { from: step.at, until: null });
    if (step.handOff !== 'sent' || step.action === 'recall') atHome.push(step);
    else atPartners.set(step.toId, [...(atPartners.get(step.toId) ?? []), step]);
  };
  const end = (id: string, at: string): void => {
    const stay = stays.get(id);
    if (stay) stay.until ??= at;
  };
  const endAtHome = (at: string, kept: (step: StepView) => boolean = () => false): void => {
    for (const step of atHome) if (!kept(step)) end(step.id, at);
    atHome = atHome.filter(kept);
  };

  steps.forEach((step, index) => {
    const arrives = step.handOff === 'received';
    const leads = !step.groupId || step.groupId !== steps[index - 1]?.groupId;
    switch (step.action) {
      case 'route':
      case 'return':
        if (!arrives && leads) endAtHome(step.at);
        if (arrives && !step.recalled) {
          atPartners.get(step.fromOrgId)?.forEach(({ id }) => end(id, step.at));
          atPartners.delete(step.fromOrgId);
        }
        if (!step.copy) begin(step);
        break;
      case 'reassign':
        if (leads) endAtHome(step.at, (held) => held.handOff === 'received');
        begin(step);
        break;
      case 'recall':
        if (step.recallsId) end(step.recallsId, step.at);
        if (!arrives && !step.copy) begin(step);
        break;
      case 'complete':
        endAtHome(step.at);
    }
  });

  // A partner's receipt says that it has finished, but not when.
  for (const step of steps) {
    if (step.handOff === 'sent' && step.progress === 'completed' && !stays.get(step.id)?.until)
      stays.delete(step.id);
  }
  return stays;
}
