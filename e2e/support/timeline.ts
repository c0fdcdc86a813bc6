import { expect, type Page } from '@playwright/test';
import { createOrganization, draft, link, route, toOrg, type Office } from '../../server/test/support/office';
import { act } from '../../server/test/support/tracking';

export const whereabouts = (page: Page) => page.getByRole('region', { name: 'Where it is now' });

/** An entry of the Timeline, by the sentence that a screen reader says. */
export const entry = (page: Page, sentence: string | RegExp) => page.getByRole('article', { name: sentence });

export async function openTimeline(page: Page, { id }: { id: string }) {
  await page.goto(`/app/documents/${id}/timeline`);
  await expect(whereabouts(page)).toBeVisible();
}

/** A circular to 60 provinces: the first 41 receive it, the next 12 only open it. */
export async function sendCircular(url: string, ministry: Office) {
  const provinces = await Promise.all(
    Array.from({ length: 60 }, async (_, index) => {
      const province = await createOrganization(url, {
        name: `Province ${String(index + 1).padStart(2, '0')}`,
      });
      await link(province, ministry);
      return province;
    }),
  );
  const circular = await draft(ministry.clerk, { title: 'Circular on budget estimates' });
  await route(ministry.clerk, circular, provinces.map(toOrg));
  for (const [index, { admin }] of provinces.slice(0, 53).entries()) {
    await act(admin, circular, 'read');
    if (index < 41) await act(admin, circular, 'receive');
  }
  return { circular, provinces };
}
