import { inboxTabs } from '@docflow/domain';
import type { ReactElement } from 'react';
import { Deck, DeckCard } from '@/components/ui/deck.web';
import { useAfterFrame } from '@/hooks/use-after-frame';
import { useOpenId } from '@/hooks/use-open-in-place';
import { useCache } from '@/stores/cache-store';
import { useInboxView } from '@/stores/inbox-store';
import { InboxRows } from './inbox-rows';

/** Once the start is over, each tab's list stands ready behind the one in view. */
export function TabLists(): ReactElement {
  const shown = useInboxView((view) => view.tab);
  const openId = useOpenId();
  const whole = useCache((cache) => !cache.opening);
  const started = useAfterFrame(String(whole)) && whole;
  return (
    <Deck>
      {(started ? inboxTabs : [shown]).map((tab) => (
        <DeckCard key={tab} shown={tab === shown}>
          <InboxRows tab={tab} {...(tab === shown ? { openId } : { hidden: true })} />
        </DeckCard>
      ))}
    </Deck>
  );
}
