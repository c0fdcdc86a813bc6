import type { Page } from '@playwright/test';

/** Waits for a stored value whose key and text match, then replaces that text in all such values. */
export function rewriteStored(page: Page, key: RegExp, text: RegExp, replacement: string) {
  return page.evaluate(
    async ([keys, texts, by]) => {
      const answer = (request: IDBRequest) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await answer(indexedDB.open('docflow'));
      const values = () => database.transaction('values', 'readwrite').objectStore('values');
      for (let found = false; !found;)
        await navigator.locks.request('docflow/cache', async () => {
          for (const name of await answer(values().getAllKeys())) {
            const value = keys.test(name) && (await answer(values().get(name)));
            if (!value || value.search(texts) < 0) continue;
            found = true;
            await answer(values().put(value.replace(texts, by), name));
          }
        });
    },
    [key, text, replacement] as const,
  );
}
