import { limits, type Page } from '@docflow/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';

async function fetchAll<Item>(path: string, signal: AbortSignal, cursor?: string): Promise<Item[]> {
  const { data } = await api.get<Page<Item>>(path, { params: { limit: limits.pageMax, cursor }, signal });
  return data.next ? [...data.items, ...(await fetchAll<Item>(path, signal, data.next))] : data.items;
}

/** Every page of a short list that only the server holds. Its query key is `[path]`. */
export function useWholeList<Item>(
  path: string,
  refetchInterval: number | false = false,
): UseQueryResult<Item[]> {
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => fetchAll<Item>(path, signal),
    refetchInterval,
  });
}
