import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithDocument } from '@/components/documents/with-document';
import { TimelineScreen } from '@/components/timeline/timeline-screen';

export default function TimelineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithDocument id={id}>{(loaded) => <TimelineScreen key={id} {...loaded} />}</WithDocument>;
}
