import { z } from 'zod';
import { CommentComposer } from '@/components/comments/comment-composer';

const PAUSE_MS = 300;

// Reading an import runs its module. These are the slow ones that the first document to be opened needs.
const imports = [() => z, () => CommentComposer];

/** One a task, so that a tap never waits for all of them. */
export function warmUp(): void {
  imports.forEach((read, at) => setTimeout(read, PAUSE_MS * (at + 1)));
}
