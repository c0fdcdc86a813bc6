import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithDocument } from '@/components/documents/with-document';
import { RouteDocument } from '@/components/routing/route-document';

export default function RouteDocumentRoute(): ReactElement {
  const { id, sendBack } = useLocalSearchParams<{ id: string; sendBack?: string }>();
  return (
    <WithDocument id={id}>
      {({ preview }) => <RouteDocument key={id} document={preview} sendBack={Boolean(sendBack)} />}
    </WithDocument>
  );
}
