// In a browser a screen's first use also runs its modules and compiles its code and styles. So in the pauses after a
// start, a document's screens are rendered once and thrown away: they reach no page, and none of their effects run.
import { startTransition, Suspense, use, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CommentComposer } from '@/components/comments/comment-composer';
import { DocumentDetail } from '@/components/documents/document-detail';
import { WithDocument, type LoadedDocument } from '@/components/documents/with-document';
import { TimelineScreen } from '@/components/timeline/timeline-screen';
import { orderedDocuments } from '@/lib/documents/ordered';
import { useCache } from '@/stores/cache-store';

const PAUSE_MS = 300;

const scenes: ((loaded: LoadedDocument) => ReactElement)[] = [
  (loaded) => <DocumentDetail {...loaded} />,
  ({ preview: { id } }) => <CommentComposer subject={{ type: 'document', id }} />,
  (loaded) => <TimelineScreen {...loaded} />,
];

const never = new Promise<null>(() => undefined);

/** Suspends for good, so that React discards what it has rendered before this. */
const Curtain = (): null => use(never);

function Ended({ onEnd }: { onEnd(): void }): null {
  useEffect(onEnd, [onEnd]);
  return null;
}

function Scene({ at, onEnd }: { at: number; onEnd(): void }): ReactElement | null {
  const id = useCache(({ opening, entries }) => (opening ? undefined : orderedDocuments(entries)[0]?.id));
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = id && setTimeout(() => startTransition(() => setDue(true)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [id]);
  const scene = scenes[at];
  if (!due || !id || !scene) return null;
  const ended = <Ended onEnd={onEnd} />;
  return (
    // A document that cannot be drawn must not take the Inbox with it.
    <ErrorBoundary fallback={ended}>
      <Suspense fallback={ended}>
        <WithDocument id={id}>{scene}</WithDocument>
        <Curtain />
      </Suspense>
    </ErrorBoundary>
  );
}

export function Rehearsal(): ReactElement | null {
  const [at, setAt] = useState(0);
  return at < scenes.length ? <Scene key={at} at={at} onEnd={() => setAt(at + 1)} /> : null;
}
