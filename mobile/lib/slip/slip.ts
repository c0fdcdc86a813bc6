import { timelineEntries, type DocumentBundle, type TimelineEntry, type UserProfile } from '@docflow/domain';
import { toString as drawCode } from 'qrcode';
import { factsOf } from '@/lib/documents/facts';
import { listNames } from '@/lib/documents/people';
import { formatDateTime, formatDay, formatTime } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import {
  bylineOf,
  crossesOver,
  dueText,
  headingOf,
  legTexts,
  MOST_LISTED,
  offlineText,
  receiptsText,
  type Clock,
} from '@/lib/timeline/wording';
import { markup, Markup } from './markup';
import { slipStyle } from './style';
import type { Slip } from './types';

const t = i18n.getFixedT(null, 'timeline');

interface SlipOptions {
  bundle: DocumentBundle;
  link: string;
  me: Pick<UserProfile, 'orgId' | 'displayName'>;
  orgName: string;
  clock: Clock;
}

// `bdi` and `dir` keep a right-to-left name from reordering the words around it.
const fact = (label: string, value: string, whole = false): Markup =>
  markup`<div class="${whole && 'whole'}"><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`;

function row(entry: TimelineEntry, clock: Clock): Markup {
  const { lead, legs } = entry;
  const many = legs.length > MOST_LISTED;
  const recipients = legs
    .filter(({ progress }) => progress)
    .map(
      (leg) =>
        markup`<p class="leg"><bdi>${leg.step.toName}</bdi><br><small>${legTexts(leg, clock).join(' · ')}</small></p>`,
    );
  return markup`<tr class="${crossesOver(entry) && 'hand-off'} ${many && 'long'}">
    <td>${formatDay(lead.at, clock.zone)}<br><small>${formatTime(lead.at, clock.zone)}</small></td>
    <td><b>${headingOf(entry)}</b><br>
      <small>${[bylineOf(lead), dueText(lead), offlineText(lead, clock)].filter(Boolean).join(' · ')}</small>
      ${lead.note && markup`<p class="note" dir="auto">${lead.note}</p>`}</td>
    <td>${many && markup`<p class="leg"><b>${receiptsText(legs)}</b></p>`}${recipients}</td>
  </tr>`;
}

/** The slip shows only what the server confirmed, as this viewer may see it. */
export async function drawSlip({
  bundle: { document, steps },
  link,
  me,
  orgName,
  clock,
}: SlipOptions): Promise<Slip> {
  const code = new Markup(await drawCode(link, { type: 'svg', margin: 2 }));
  const files = document.attachments.map((file) => file.fileName).join(', ');
  const history = markup`<h2>${t('title')}</h2><table>
    <thead><tr><th>${t('slip.when')}</th><th>${t('slip.step')}</th><th>${t('slip.receipt')}</th></tr></thead>
    <tbody>${timelineEntries(steps).map((entry) => row(entry, clock))}</tbody></table>`;
  const printed = {
    name: me.displayName,
    time: formatDateTime(new Date(clock.now).toISOString(), clock.zone),
  };

  const page = markup`<style>${new Markup(slipStyle)}</style><div class="slip">
    <header>
      <div><p class="kind">${t('slip.title')}</p><p><bdi>${orgName}</bdi></p>
        <h1>${document.refNo}</h1><p class="title" dir="auto">${document.title}</p></div>
      <figure>${code}<figcaption>${t('slip.scan')}</figcaption></figure>
    </header>
    <dl>
      ${fact(t('slip.state'), i18n.t(`documents:state.${document.state}`))}
      ${fact(t('now.label'), listNames(document.holders.map((holder) => holder.name)))}
      ${factsOf(document, me.orgId, clock.zone).map(({ label, value }) => fact(label, value))}
      ${files && fact(t('slip.attachments'), files, true)}
    </dl>
    <p class="imprint">${t('slip.printed', printed)} ${t('history.zone', { zone: clock.zone })}<br>${link}</p>
    ${steps.length > 0 && history}
  </div>`;
  return { name: `${document.refNo}-slip`, markup: page.text };
}
