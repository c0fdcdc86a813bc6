import { documentStates, type Dashboard } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { BarChart } from './bar-chart';

const countedStates = documentStates.filter((state) => state !== 'draft');

export function Charts({ counts }: { counts: Dashboard }): ReactElement {
  const { t } = useTranslation(['dashboard', 'documents']);
  return (
    <Row wrap gap="lg" align="stretch">
      <BarChart
        title={t('byState.title')}
        empty={t('byState.empty')}
        bars={countedStates.map((state) => ({
          key: state,
          label: t(`documents:state.${state}`),
          count: counts.documentsByState[state],
          color: 'brand',
        }))}
      />
      <BarChart
        title={t('overdue.title')}
        empty={t('overdue.empty')}
        bars={counts.overdueTasks.map(({ userId, name, count }) => ({
          key: userId,
          label: name,
          count,
          color: 'danger',
        }))}
      />
      <BarChart
        title={t('pending.title')}
        empty={t('pending.empty')}
        bars={counts.pendingByDepartment.map(({ departmentId, name, count }) => ({
          key: departmentId,
          label: name,
          count,
          color: 'info',
        }))}
      />
    </Row>
  );
}
