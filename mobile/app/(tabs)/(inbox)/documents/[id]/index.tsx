import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentDetail } from '@/components/documents/document-detail';
import { WithDocument } from '@/components/documents/with-document';

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithDocument id={id}>{(loaded) => <DocumentDetail {...loaded} />}</WithDocument>;
}
