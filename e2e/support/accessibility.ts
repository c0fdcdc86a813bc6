import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SMALL_PHONE } from './devices';

/** The screen has no serious fault of access in either theme, and fits the narrowest phone. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polled, since colours caught in the middle of a transition have any contrast.
    await expect
      .poll(() => seriousFaults(page), { message: `${colorScheme} theme`, timeout: 40_000 })
      .toEqual([]);
  }
  await page.emulateMedia({ colorScheme: null });

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await expect
    .poll(() => page.evaluate(textPastTheEdge), { message: 'text past the right edge' })
    .toEqual([]);
  if (viewport) await page.setViewportSize(viewport);
}

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Runs in the page. The app's root hides overflow, so the page's own width would show nothing. */
function textPastTheEdge() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const cutOff = [...document.querySelectorAll('#root *, [role=dialog] *')]
    .filter((element) => element.childElementCount === 0 && element.textContent?.trim())
    .filter((element) => !element.closest('[aria-hidden=true]') && !scrollsSideways(element))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
  return document.documentElement.scrollWidth > innerWidth
    ? ['the page scrolls sideways', ...cutOff]
    : cutOff;
}
