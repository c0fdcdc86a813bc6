import { partnerInput, type PartnerLink } from '@docflow/domain';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeInput } from '@/components/account/input-kinds';
import { BelowFold, Button, EmptyState, FormSheet, FormText, Section, Text } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { useWholeList } from '@/hooks/use-whole-list';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';
import { useSession } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';
import { AdminPage } from './admin-page';
import { Copyable } from './copyable';
import { Loaded } from './loaded';
import { awaitsOurAnswer, PartnerCard } from './partner-card';

// Two admins often link while on the phone to each other, so the other's answer shows by itself.
const RELOAD_MS = 5_000;
const SCREENFUL = 5;

function RequestSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('admin');
  const form = useSchemaForm(partnerInput, { code: '' });
  const submit = useSubmit(form, async (values) => {
    const { partner } = await administer(api.post<PartnerLink>('/partners', values));
    onClose();
    toast.success(t('partners.sent', { name: partner.name }));
  });
  return (
    <FormSheet
      control={form.control}
      title={t('partners.request')}
      submitLabel={t('partners.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="code"
        label={t('partners.code')}
        hint={t('partners.codeHint')}
        {...codeInput}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

function Links({ title, links }: { title: string; links: PartnerLink[] }): ReactElement | null {
  if (links.length === 0) return null;
  const cards = links.map((link) => <PartnerCard key={link.id} link={link} />);
  return (
    <Section title={title}>
      {cards.slice(0, SCREENFUL)}
      {cards.length > SCREENFUL && <BelowFold>{cards.slice(SCREENFUL)}</BelowFold>}
    </Section>
  );
}

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const code = useSession((session) => session.organization?.code);
  const partners = useWholeList<PartnerLink>('/partners', useIsFocused() && RELOAD_MS);
  const [requesting, setRequesting] = useState(false);
  return (
    <AdminPage
      page="partners"
      footer={<Button icon="add-link" label={t('partners.request')} onPress={() => setRequesting(true)} />}
    >
      {code && (
        <Section title={t('partners.ownCode')}>
          <Copyable text={code} variant="headline" />
          <Text variant="small" color="textMuted">
            {t('partners.ownCodeNote')}
          </Text>
        </Section>
      )}
      <Loaded query={partners}>
        {(links) => (
          <>
            {links.length === 0 && (
              <EmptyState icon="handshake" title={t('partners.empty')} message={t('partners.emptyNote')} />
            )}
            <Links title={t('partners.received')} links={links.filter(awaitsOurAnswer)} />
            <Links title={t('partners.links')} links={links.filter((link) => !awaitsOurAnswer(link))} />
          </>
        )}
      </Loaded>
      {requesting && <RequestSheet onClose={() => setRequesting(false)} />}
    </AdminPage>
  );
}
