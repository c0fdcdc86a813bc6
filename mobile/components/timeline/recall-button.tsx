import type { StepView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { recallDeliveries } from '@/lib/timeline/recall';

export function RecallButton({ steps }: { steps: StepView[] }): ReactElement {
  const { t } = useTranslation('timeline');
  const [running, attempt] = useAttempt();
  const lone = steps.length === 1 ? steps[0] : undefined;
  return (
    <Button
      label={lone ? t('recall.action') : t('recall.unopened', { count: steps.length })}
      aria-label={lone && t('recall.from', { names: lone.toName })}
      variant="secondary"
      icon="settings-backup-restore"
      compact
      loading={running !== null}
      onPress={() => attempt('recall', () => recallDeliveries(steps))}
    />
  );
}
