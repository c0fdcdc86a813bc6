import type { Endpoint } from '../api/endpoint';
import { addComment } from './add-comment';
import { listComments } from './list-comments';

export const commentEndpoints: Endpoint[] = [addComment, listComments];
