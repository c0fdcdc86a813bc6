import type { Endpoint } from '../api/endpoint';
import { acceptLink, rejectLink, revokeLink } from './decide-link';
import { listLinks } from './list-links';
import { requestLink } from './request-link';

export const partnerEndpoints: Endpoint[] = [listLinks, requestLink, acceptLink, rejectLink, revokeLink];
