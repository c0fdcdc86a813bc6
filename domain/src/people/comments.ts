import { z } from 'zod';
import { actedAtField, idField, instant, textField } from '../basics/fields';
import { limits } from '../basics/limits';

const parentType = z.enum(['document', 'task']);

export const commentSchema = z
  .object({
    id: z.string(),
    parentType,
    parentId: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    text: z.string(),
    at: instant,
    actedAt: instant.optional(),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentParent = z.object({ parentType, parentId: idField() });
export const commentInput = commentParent.extend({
  text: textField('Comment', 1, limits.comment),
  actedAt: actedAtField,
});
