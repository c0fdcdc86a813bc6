import type { LinkState, PartnerLink } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconDisc, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useAttempt } from '@/hooks/use-attempt';
import { useTimeZone } from '@/hooks/use-today';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';
import { formatDay } from '@/lib/format/dates';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';

type Step = 'accept' | 'reject' | 'revoke' | 'withdraw' | 'askAgain';

const stateTones: Record<LinkState, Tone> = {
  pending: 'warning',
  active: 'success',
  rejected: 'danger',
  revoked: 'neutral',
};

export const awaitsOurAnswer = (link: PartnerLink): boolean =>
  link.state === 'pending' && link.fromOrgId === link.partner.id;

function stepsOf(link: PartnerLink): Step[] {
  if (link.state === 'pending') return awaitsOurAnswer(link) ? ['accept', 'reject'] : ['withdraw'];
  return link.state === 'active' ? ['revoke'] : ['askAgain'];
}

export function PartnerCard({ link }: { link: PartnerLink }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const zone = useTimeZone();
  const [running, attempt] = useAttempt<Step>();
  const { name, code, type } = link.partner;

  const take = async (step: Step): Promise<void> => {
    const question = {
      title: t('partners.revokeQuestion', { name }),
      message: t('partners.revokeNote'),
      confirmLabel: t('partners.revoke'),
      destructive: true,
    };
    if (step === 'revoke' && !(await confirm(question))) return;
    await administer(
      step === 'askAgain'
        ? api.post('/partners', { code })
        : api.post(`/partners/${link.id}/${step === 'withdraw' ? 'revoke' : step}`),
    );
    toast.success(t(`partners.done.${step}`, { name }));
  };

  return (
    <Card role="group" aria-label={name}>
      <Row gap="md" align="flex-start">
        <IconDisc icon={type === 'ngo' ? 'volunteer-activism' : 'account-balance'} />
        <Column fill gap="xxs">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" color="textMuted">{`${code} · ${t(`common:organizationType.${type}`)}`}</Text>
          {link.state === 'pending' && (
            <Text variant="small" color="textMuted">
              {t('partners.requestedBy', {
                name: link.requestedByName,
                day: formatDay(link.createdAt, zone),
              })}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Column>
          <Badge tone={stateTones[link.state]} label={t(`partners.state.${link.state}`)} />
        </Column>
        <Row>
          {stepsOf(link).map((step) => (
            <Button
              key={step}
              compact
              variant={step === 'accept' ? 'primary' : 'secondary'}
              label={t(`partners.${step}`)}
              loading={running === step}
              onPress={() => attempt(step, () => take(step))}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}
