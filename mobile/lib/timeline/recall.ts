import type { StepView } from '@docflow/domain';
import { api } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { listNames } from '@/lib/documents/people';
import { i18n } from '@/lib/i18n';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';

const t = i18n.getFixedT(null, 'timeline');

const named = (steps: StepView[]): { names: string } => ({
  names: listNames(steps.map((step) => step.toName)),
});

/** Asks first. A recipient who opens it meanwhile keeps it, and does not stop the others' recall. */
export async function recallDeliveries(steps: StepView[]): Promise<void> {
  const effect = t(steps.every((step) => step.copy) ? 'recall.copyEffect' : 'recall.effect');
  const agreed = await confirm({
    title: t('recall.question', named(steps)),
    message: `${effect} ${t('recall.warning')}`,
    confirmLabel: t('recall.action'),
    destructive: true,
  });
  if (!agreed) return;

  const tooLate: StepView[] = [];
  for (const step of steps) {
    try {
      await api.post(`/documents/${step.documentId}/recall`, { stepId: step.id });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) throw error;
      tooLate.push(step);
    }
  }
  if (tooLate.length > 0) toast.error(t('recall.tooLate', named(tooLate)));
  else toast.success(t('recall.done', named(steps)));
}
