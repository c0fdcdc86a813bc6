import type { Page } from '@playwright/test';

export interface ChosenFile {
  name: string;
  buffer: Buffer;
  mimeType?: string;
}

/** Presses a button that opens the system's chooser, and answers it. */
export async function choose(page: Page, button: string, files: ChosenFile[]) {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  const chooser = await opening;
  await chooser.setFiles(files.map((file) => ({ mimeType: 'application/octet-stream', ...file })));
}

export const addFiles = (page: Page, ...files: ChosenFile[]) => choose(page, 'Add files', files);
