import { may } from '@docflow/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewDocument } from '@/components/documents/new-document';
import { WithDocument } from '@/components/documents/with-document';
import { Allowed } from '@/components/navigation/allowed';

export default function NewDocumentRoute(): ReactElement {
  const { replyTo } = useLocalSearchParams<{ replyTo?: string }>();
  return (
    <Allowed if={may.createDocuments}>
      {replyTo ? (
        <WithDocument id={replyTo}>{({ bundle }) => <NewDocument answers={bundle.document} />}</WithDocument>
      ) : (
        <NewDocument />
      )}
    </Allowed>
  );
}
