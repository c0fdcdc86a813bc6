import { actionRefusal, may, type DocumentView, type UserProfile } from '@docflow/domain';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { UnsentFilesNotice } from '@/components/files/unsent-files-notice';
import {
  Banner,
  Button,
  ChoiceChips,
  Column,
  FormDate,
  FormText,
  Row,
  Screen,
  SubmitButton,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/use-today';
import { listNames, nameFor } from '@/lib/documents/people';
import { chosenPartner, type Chosen } from '@/lib/documents/recipients';
import { translateMessage } from '@/lib/i18n';
import { useMe } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';
import { HandOffPreview } from './hand-off-preview';
import { RecipientsField } from './recipients-field';
import { useRouteForm, type Afterwards } from './use-route-form';

/** A route replaces the holders inside the organization; partners keep theirs. */
const losingTheHold = ({ holders }: DocumentView, chosen: Chosen[], me: UserProfile): string[] =>
  holders
    .filter(({ type, id }) => (type !== 'org' || id === me.orgId) && id !== me.id)
    .filter(({ id }) => !chosen.some(({ toId, copy }) => toId === id && !copy))
    .map(({ id, name }) => nameFor(me, id, name));

export function RouteDocument({
  document,
  sendBack,
}: {
  document: DocumentView;
  sendBack: boolean;
}): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const today = useToday();
  const page = useRef<ScrollView>(null);
  const [isNewLetter] = useState(document.state === 'draft' && !document.replyToId && may.readRegister(me));

  const onRouted = (recipients: Chosen[], afterwards: Afterwards): void => {
    const names = listNames(recipients.map(({ name }) => name));
    toast.success(t(sendBack ? 'route.sentBack' : 'route.done', { names }));
    router.dismissTo(`/documents/${document.id}`);
    if (afterwards === 'next') router.replace('/documents/new');
  };
  const { form, chosen, changeChosen, leaving, tick, submit } = useRouteForm(document, sendBack, onRouted);
  const { control } = form;
  const { errors, isSubmitting, isSubmitSuccessful, submitCount } = useFormState({ control });

  const recipientsProblem = errors.recipients?.message ?? errors.recipients?.root?.message;
  const recipientsError = recipientsProblem && translateMessage(recipientsProblem);
  useEffect(() => {
    if (recipientsError) page.current?.scrollTo({ y: 0 });
  }, [recipientsError, submitCount]);

  // The route's own success takes the hold away too, which is no cause for a warning.
  const refusal = isSubmitting || isSubmitSuccessful ? null : actionRefusal('route', document, me);
  const problem = errors.root?.message ?? (refusal && translateMessage(refusal.message));
  const partners = chosen.filter(({ toType }) => toType === 'org');
  const losing = chosen.length > 0 && document.access === 'holder' ? losingTheHold(document, chosen, me) : [];

  const footer = (
    <Column gap="sm" style={styles.footer}>
      {!!problem && <Banner tone="danger" message={problem} />}
      <Row wrap>
        <SubmitButton
          control={control}
          label={t(sendBack ? 'action.sendBack' : 'action.route')}
          icon="send"
          style={styles.button}
          onPress={() => submit('document')}
        />
        {isNewLetter && (
          <Button
            label={t('route.andNext')}
            variant="secondary"
            style={styles.button}
            onPress={() => submit('next')}
          />
        )}
      </Row>
    </Column>
  );
  return (
    <Screen
      title={t(sendBack ? 'action.sendBack' : 'route.title')}
      subtitle={`${document.refNo} · ${document.title}`}
      back={`/documents/${document.id}`}
      scrollRef={page}
      footer={footer}
    >
      <UnsentFilesNotice subjectId={document.id} />
      {sendBack ? (
        <ChoiceChips
          label={t('route.backTo')}
          options={document.receivedFrom.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosen[0]?.toId ?? ''}
          error={recipientsError}
          onChange={(id) =>
            changeChosen(() => document.receivedFrom.filter((each) => each.id === id).map(chosenPartner))
          }
        />
      ) : (
        <RecipientsField chosen={chosen} onChange={changeChosen} error={recipientsError} />
      )}
      {losing.length > 0 && (
        <Banner tone="warning" icon="swap-horiz" message={t('route.losing', { names: listNames(losing) })} />
      )}
      {partners.length > 0 && (
        <HandOffPreview partners={partners} files={document.attachments} leaving={leaving} onTick={tick} />
      )}
      <FormText
        control={control}
        name="note"
        label={t(sendBack ? 'reason' : 'route.note')}
        optional={!sendBack}
        multiline
      />
      {!sendBack && (
        <FormDate control={control} name="deadline" label={t('field.deadline')} min={today} optional />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%' },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
