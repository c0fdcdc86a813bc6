import { audiencesOf, type DocumentBundle, type StepView, type UserProfile } from '@docflow/domain';

export interface Notice {
  kind: 'returned' | 'sentBack' | 'approved' | 'instruction';
  step: StepView;
}

const goesBack = (step: StepView): boolean => step.action === 'return' || step.sendBack === true;

/** The steps that a reader should see before anything else: the decision on it, and what is asked of them. */
export function noticesOf({ document, steps }: DocumentBundle, me: UserProfile): Notice[] {
  const latest = (matches: (step: StepView) => boolean): StepView | undefined =>
    steps.filter((step) => !step.recalled && matches(step)).pop();
  const audiences = audiencesOf(me);
  const back = document.state === 'returned' && latest(goesBack);
  const approval = document.state === 'approved' && latest(({ action }) => action === 'approve');
  const delivery = latest(
    (step) => (step.action === 'route' || goesBack(step)) && audiences.includes(step.toId),
  );

  const notices: Notice[] = [];
  if (back) notices.push({ kind: back.sendBack ? 'sentBack' : 'returned', step: back });
  if (approval) notices.push({ kind: 'approved', step: approval });
  if (delivery?.note && delivery !== back && document.access !== 'former')
    notices.push({ kind: 'instruction', step: delivery });
  return notices;
}
