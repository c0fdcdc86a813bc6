import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, type IconName } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { BarAction } from './use-document-actions';

export const actionIcons: Record<BarAction, IconName> = {
  route: 'send',
  approve: 'check',
  return: 'undo',
  complete: 'done-all',
  archive: 'inventory-2',
  receive: 'mark-email-read',
  edit: 'edit',
  reply: 'reply',
  sendBack: 'keyboard-return',
  assignTask: 'assignment-ind',
  delete: 'delete-outline',
};

interface ActionBarProps {
  actions: BarAction[];
  running: BarAction | null;
  onStart(action: BarAction): void;
}

/** The likeliest actions, as many as fit in one row. */
export function ActionBar({ actions, running, onStart }: ActionBarProps): ReactElement {
  const { t } = useTranslation('documents');
  const { width } = useLayout();
  const roomy = width >= size.page;
  return (
    <Row wrap style={styles.bar}>
      {actions.slice(0, roomy ? 4 : 3).map((action, at) => (
        <Button
          key={action}
          label={t(`action.${action}`)}
          variant={at === 0 ? 'primary' : 'secondary'}
          icon={roomy || at === 0 ? actionIcons[action] : undefined}
          loading={running === action}
          style={!roomy && styles.snug}
          onPress={() => onStart(action)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%' },
  snug: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});
