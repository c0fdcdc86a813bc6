import type { TimelineEntry } from '@docflow/domain';
import { Fragment, type ReactElement } from 'react';
import { Button, Divider, Row } from '@/components/ui';
import { formatTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import {
  bylineOf,
  crossesOver,
  dueText,
  headingOf,
  kindOf,
  MOST_LISTED,
  offlineText,
  sentenceOf,
  type Clock,
} from '@/lib/timeline/wording';
import { Fact, LegDetails } from './leg-details';
import { entryLooks } from './looks';
import { RecallButton } from './recall-button';
import { ReceiptsSummary } from './receipts';
import { Note, Stop, type Place } from './stop';

interface EntryStopProps {
  entry: TimelineEntry;
  place: Place;
  clock: Clock;
  onShowRecipients(leadId: string): void;
}

export function EntryStop({ entry, place, clock, onShowRecipients }: EntryStopProps): ReactElement {
  const { lead, legs } = entry;
  const summed = legs.length > MOST_LISTED;
  const recallable = legs.some(({ step }) => step.recallable);
  const due = dueText(lead);
  const offline = offlineText(lead, clock);

  const buttons = (summed || recallable) && (
    <Row>
      {legs.length === 1 ? (
        <RecallButton steps={[lead]} />
      ) : (
        <Button
          label={
            summed
              ? phrase('timeline:step.showAll', { count: legs.length })
              : phrase('timeline:recall.choose')
          }
          icon={summed ? 'list' : 'settings-backup-restore'}
          variant="secondary"
          compact
          onPress={() => onShowRecipients(lead.id)}
        />
      )}
    </Row>
  );
  return (
    <Stop
      {...entryLooks[kindOf(entry)]}
      place={place}
      heading={headingOf(entry)}
      byline={[bylineOf(lead), due].filter(Boolean).join(' · ')}
      time={formatTime(lead.at, clock.zone)}
      sentence={sentenceOf(entry, clock)}
      frame={crossesOver(entry) && lead.action !== 'recall' ? phrase('timeline:step.handOff') : undefined}
      struck={legs.every(({ step }) => step.recalled)}
      buttons={buttons}
    >
      <Note text={lead.note} />
      {offline && <Fact icon="cloud-off" text={offline} />}
      {summed ? (
        <ReceiptsSummary legs={legs} />
      ) : (
        legs.map((leg) => (
          <Fragment key={leg.step.id}>
            {legs.length > 1 && <Divider />}
            <LegDetails leg={leg} clock={clock} named={legs.length > 1} />
          </Fragment>
        ))
      )}
    </Stop>
  );
}
