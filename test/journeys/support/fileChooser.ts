import type { Locator } from '@playwright/test';

/** Presses `trigger`, and answers the file chooser that it opens. */
export async function answerFileChooser(
  trigger: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(file);
}
