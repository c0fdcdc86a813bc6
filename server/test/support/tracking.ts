import type { Client } from './office';

type Named = { id: string };

export const show = (viewer: Client, { id }: Named) => viewer.get(`/documents/${id}`);
export const canSee = async (viewer: Client, { id }: Named) =>
  (await viewer.status('GET', `/documents/${id}`)) === 200;
export const act = (holder: Client, { id }: Named, action: string, body?: object) =>
  holder.post(`/documents/${id}/${action}`, body);
export const statusOf = (holder: Client, { id }: Named, action: string, body?: object) =>
  holder.status('POST', `/documents/${id}/${action}`, body);
export const stepsOf = async (viewer: Client, { id }: Named): Promise<any[]> =>
  (await viewer.get(`/documents/${id}/timeline`)).items;
export const actionsOf = async (viewer: Client, document: Named) =>
  (await stepsOf(viewer, document)).map((step) => step.action);
export const noticesOf = async (viewer: Client, { id }: Named) =>
  (await viewer.all('/notifications')).filter((notice) => notice.refId === id).map((notice) => notice.kind);
export const rowOf = async (viewer: Client, { id }: Named, query = '') =>
  (await viewer.all(`/inbox?${query}`)).find((row) => row.id === id);
