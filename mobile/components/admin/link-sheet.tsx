import type { Invitation } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { formatDateTime } from '@/lib/format/dates';
import { Copyable } from './copyable';

interface LinkSheetProps {
  title: string;
  email: string;
  issued: Pick<Invitation, 'link' | 'expiresAt' | 'mailed'>;
  onClose(): void;
}

/** A one-time link. The answer to a repeated call carries none, since the server keeps no secret. */
export function LinkSheet({ title, email, issued, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const zone = useTimeZone();
  return (
    <Sheet
      title={title}
      subtitle={email}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {issued.link ? (
        <>
          <Text color="textSecondary">
            {t('link.passOn', { until: formatDateTime(issued.expiresAt, zone) })}
          </Text>
          <Copyable text={issued.link} variant="small" />
          {issued.mailed && <Banner tone="success" message={t('link.mailed')} />}
        </>
      ) : (
        <Banner tone="warning" message={t('link.lost')} />
      )}
    </Sheet>
  );
}
