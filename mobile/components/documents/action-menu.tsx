import type { DocumentView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components/ui';
import { returnsTo } from '@/lib/documents/people';
import { useMe } from '@/stores/session-store';
import { actionIcons } from './action-bar';
import type { BarAction } from './use-document-actions';

interface ActionMenuProps {
  document: DocumentView;
  actions: BarAction[];
  onStart(action: BarAction): void;
  onSlip(): void;
  onClose(): void;
}

export function ActionMenu({ document, actions, onStart, onSlip, onClose }: ActionMenuProps): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const name = returnsTo(document, me);
  return (
    <Sheet title={t('detail.actions')} subtitle={document.refNo} flush onClose={onClose}>
      {actions.map((action) => (
        <ListRow
          key={action}
          icon={actionIcons[action]}
          title={t(`action.${action}`)}
          subtitle={t(`effect.${action}`, { name })}
          destructive={action === 'delete'}
          trailing={null}
          onPress={() => {
            onClose();
            onStart(action);
          }}
        />
      ))}
      <ListRow
        icon="qr-code-2"
        title={t('action.slip')}
        subtitle={t('effect.slip')}
        trailing={null}
        onPress={onSlip}
      />
    </Sheet>
  );
}
