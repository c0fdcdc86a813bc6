import { actionRefusal, type DocumentView } from '@docflow/domain';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Composer } from '@/components/comments/comment-composer';
import { CommentThread } from '@/components/comments/comment-thread';
import { Attachments } from '@/components/files/attachments';
import { usePaneHeader } from '@/components/navigation/split-view';
import { NotSentList } from '@/components/sync/not-sent-list';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { PendingMark } from '@/components/sync/pending-mark';
import { SlipSheet } from '@/components/timeline/slip-sheet';
import { Badges, Column, IconButton, Row, Screen, Text } from '@/components/ui';
import { useMarkOpened } from '@/hooks/use-document';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { sendingPartner } from '@/lib/documents/people';
import { useMe } from '@/stores/session-store';
import { syncNow } from '@/stores/sync-store';
import { ActionBar } from './action-bar';
import { ActionMenu } from './action-menu';
import { ActionSheet } from './action-sheet';
import { documentBadges } from './badges';
import { DocumentFacts } from './document-facts';
import { DocumentNotices } from './document-notices';
import { LocationCard } from './location-card';
import { ReplyThread } from './reply-thread';
import { useDocumentActions } from './use-document-actions';
import type { LoadedDocument } from './with-document';

function Heading({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const today = useToday();
  const partner = document.orgId === me.orgId ? undefined : sendingPartner(document, me);
  const from = partner ?? (document.direction === 'incoming' && document.correspondent);
  return (
    <Column gap="sm" role="region" aria-label={t('detail.summary')}>
      <Text variant="headline" heading={2} selectable>
        {document.title}
      </Text>
      {!!from && <Text color="textSecondary">{t('detail.incomingFrom', { name: from })}</Text>}
      <Row wrap gap="xs">
        <Badges of={documentBadges(document, today)} />
        <PendingMark subjectId={document.id} />
      </Row>
    </Column>
  );
}

export function DocumentDetail({ bundle, preview }: LoadedDocument): ReactElement {
  const { t } = useTranslation('documents');
  const { document } = bundle;
  const me = useMe();
  const { wide } = useLayout();
  const header = usePaneHeader('/inbox');
  const { offered, running, start, started, closeSheet } = useDocumentActions(preview);
  const [sheet, setSheet] = useState<'menu' | 'slip'>();
  const page = useRef<ScrollView>(null);
  const composer = useRef<Composer>(null);
  useMarkOpened(document);
  // Beside the list this screen stays, and is given one document after another.
  useLayoutEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [document.id]);

  const subject = { type: 'document', id: document.id } as const;
  const readsHistory = document.access !== 'task';
  const canComment = !actionRefusal('comment', preview, me);
  const visible = offered.filter((action) => action !== 'delete');
  const goToComposer = (): void => {
    page.current?.scrollToEnd({ animated: false });
    composer.current?.focus();
  };
  const actions = (
    <>
      {canComment && (
        <IconButton icon="chat-bubble-outline" label={t('action.comment')} onPress={goToComposer} />
      )}
      {readsHistory && (
        <IconButton icon="more-vert" label={t('detail.moreActions')} onPress={() => setSheet('menu')} />
      )}
    </>
  );

  return (
    <Screen
      {...header}
      title={document.refNo}
      actions={actions}
      scrollRef={page}
      onRefresh={syncNow}
      footer={visible.length > 0 && <ActionBar actions={visible} running={running} onStart={start} />}
    >
      {!wide && <OfflineBanner />}
      <Heading document={document} />
      <NotSentList subjectId={document.id} />
      <DocumentNotices bundle={bundle} />
      <LocationCard document={document} />
      <Attachments
        subject={subject}
        attachments={document.attachments}
        canAdd={!actionRefusal('attach', preview, me)}
      />
      <DocumentFacts document={document} />
      {readsHistory && (document.handedOff || document.replyToId !== null) && (
        <ReplyThread document={document} />
      )}
      {readsHistory && (
        <CommentThread subject={subject} bundle={bundle} canComment={canComment} composerRef={composer} />
      )}
      {sheet === 'menu' && (
        <ActionMenu
          document={document}
          actions={offered}
          onStart={start}
          onSlip={() => setSheet('slip')}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'slip' && <SlipSheet bundle={bundle} onClose={() => setSheet(undefined)} />}
      {started && <ActionSheet {...started} onClose={closeSheet} />}
    </Screen>
  );
}
