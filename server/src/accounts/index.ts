import type { Endpoint } from '../api/endpoint';

export const accountEndpoints: Endpoint[] = [];
