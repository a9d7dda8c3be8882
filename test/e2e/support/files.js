import { readFile } from 'node:fs/promises';

/** Clicks `locator` and returns the `{name, bytes}` of the download that follows. */
export async function downloadFile(locator) {
  const [download] = await Promise.all([locator.page().waitForEvent('download'), locator.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Chooses a file on the Import screen. `content` is bytes, text or an array of lines. */
export async function chooseFile(page, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose file' }).click(),
  ]);
  const buffer = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
