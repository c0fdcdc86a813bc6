import type { ReactElement } from 'react';
import { DocumentDetail } from '@/components/documents/document-detail';
import { WithDocument } from '@/components/documents/with-document';
import { useShownId } from '@/hooks/use-open-in-place';

export default function DocumentRoute(): ReactElement {
  const id = useShownId();
  return <WithDocument id={id}>{(loaded) => <DocumentDetail {...loaded} />}</WithDocument>;
}
