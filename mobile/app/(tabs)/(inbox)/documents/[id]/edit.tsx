import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditDocument } from '@/components/documents/edit-document';
import { WithDocument } from '@/components/documents/with-document';

export default function EditDocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithDocument id={id}>
      {({ bundle }) => <EditDocument key={id} document={bundle.document} />}
    </WithDocument>
  );
}
