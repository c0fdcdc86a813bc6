import { audiencesOf } from '@docflow/domain';
import type { Account } from '../accounts/account';

/** How long the feed is kept. A device that stays away longer starts afresh. */
export const FEED_DAYS = 60;

export interface FeedEntry {
  /** A user, a department, a registry, or `everyoneIn` an organization. */
  audience: string;
  subject: string;
  /** Set when the only change is this new comment. */
  commentId?: string;
  /** The tick since which the audience can read the subject; those who left it earlier are not told. */
  since?: number;
}

export const subjects = {
  /** The user's profile, or their organization. */
  profile: 'p',
  notifications: 'n',
  document: (id: string): string => `d${id}`,
  task: (id: string): string => `t${id}`,
};

export const everyoneIn = (orgId: string): string => `all:${orgId}`;

/** The audiences through which a person can read documents, those that they have left included. */
export const readingAudiences = (account: Account): string[] => [
  ...audiencesOf(account),
  ...Object.keys(account.former),
];

export const feedAudiences = (account: Account): string[] => [
  ...readingAudiences(account),
  ...(account.orgId ? [everyoneIn(account.orgId)] : []),
];
