import type { AxiosResponse } from 'axios';
import { isOffline } from '@/lib/api/errors';
import { queryClient } from '@/lib/query-client';

/** Makes a change and reloads what is shown. A refusal reloads too: another admin may have got there first. */
export async function administer<Answer>(call: Promise<AxiosResponse<Answer>>): Promise<Answer> {
  try {
    const { data } = await call;
    await queryClient.invalidateQueries();
    return data;
  } catch (error) {
    if (!isOffline(error)) void queryClient.invalidateQueries();
    throw error;
  }
}
