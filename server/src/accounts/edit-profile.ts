import { foldText, profileInput, userProfileSchema } from '@docflow/domain';
import { command, query } from '../api/endpoint';
import { renameHolderOfDocuments } from '../people/settle';
import { subjects } from '../sync/feed';
import { publishTasksOf } from '../tasks/publish';
import { isMember, profileOf } from './account';

export const showProfile = query({
  method: 'GET',
  path: '/me',
  summary: "Read one's own profile",
  access: 'account',
  reply: userProfileSchema,
  run: async ({ actor }) => profileOf(actor),
});

export const editProfile = command({
  method: 'PATCH',
  path: '/me',
  summary: "Change one's own name or notification setting",
  access: 'account',
  lock: 'people',
  input: profileInput,
  reply: userProfileSchema,
  async run(call) {
    const { displayName, pushEnabled } = call.input();
    if (displayName === undefined && pushEnabled === undefined) return profileOf(call.actor);
    const saved = await call.db
      .updateTable('users')
      .set({
        display_name: displayName,
        search_text: displayName && foldText(displayName),
        push_enabled: pushEnabled,
      })
      .where('id', '=', call.actor.id)
      .returning(['display_name as displayName', 'push_enabled as pushEnabled'])
      .executeTakeFirstOrThrow();
    const actor = { ...call.actor, ...saved };
    call.outbox.publish({ audience: actor.id, subject: subjects.profile });
    if (isMember(actor) && actor.displayName !== call.actor.displayName) {
      await renameHolderOfDocuments({ ...call, actor }, actor.id, actor.displayName);
      await publishTasksOf(call, actor.id);
    }
    return profileOf(actor);
  },
  show: async ({ actor }) => profileOf(actor),
});
