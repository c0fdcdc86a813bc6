// What a row says of a document or a task.
import type { DocumentRow, TaskRow } from '@docflow/domain';
import type { Href } from 'expo-router';
import { documentBadges } from '@/components/documents/badges';
import { taskBadges } from '@/components/tasks/badges';
import type { BadgeProps } from '@/components/ui';
import { senderOf, whereItIs } from '@/lib/documents/people';
import { formatDate, formatDay, formatTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import type { Reader } from './use-reader';

interface RowContent {
  href: Href;
  unread?: boolean;
  /** The bold first line, such as a number. */
  heading?: string;
  /** At the end of the first line, such as a time. */
  aside?: string;
  lines: string[];
  badges: (BadgeProps | false)[];
  files?: number;
}

export function documentContent(row: DocumentRow, { me, zone, today }: Reader, sent: boolean): RowContent {
  const sender = sent ? undefined : senderOf(row, me);
  const people = [...(sender ? [phrase('documents:people.from', { name: sender })] : []), whereItIs(row, me)];
  const at = (sent && row.sentAt) || row.movedAt;
  const day = formatDay(at, zone);
  return {
    href: `/documents/${row.id}`,
    unread: row.unread,
    heading: row.refNo,
    aside: day === formatDate(today) ? formatTime(at, zone) : day,
    lines: row.waiting ? [people.join(' · ')] : people,
    badges: documentBadges(row, today),
    files: row.attachmentCount,
  };
}

export function taskContent(task: TaskRow, { me, today }: Reader): RowContent {
  const person =
    me.id === task.assigneeId
      ? phrase('tasks:row.from', { name: task.assignerName })
      : phrase('tasks:row.to', { name: task.assigneeName });
  return { href: `/tasks/${task.id}`, lines: [person], badges: taskBadges(task, today) };
}
