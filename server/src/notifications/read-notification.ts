import { notFound } from '@docflow/domain';
import { command } from '../api/endpoint';
import { subjects } from '../sync/feed';

export const readNotification = command({
  method: 'POST',
  path: '/notifications/:id/read',
  summary: 'Mark a notification as read',
  status: 204,
  queueable: () => true,
  async run({ db, actor, outbox, id }) {
    const { numUpdatedRows } = await db
      .updateTable('notifications')
      .set({ read: true })
      .where('id', '=', id)
      .where('user_id', '=', actor.id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw notFound();
    outbox.publish({ audience: actor.id, subject: subjects.notifications });
  },
});
