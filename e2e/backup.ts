import { readFile } from 'node:fs/promises';

import type { Golfer } from './golfer';

/** From Settings. */
export async function downloadBackup(golfer: Golfer): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([
    golfer.page.waitForEvent('download'),
    golfer.tap(/^Back up/),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** From Settings, as far as the sheet that asks or refuses. The file is named as mail might name it. */
export async function chooseBackup(golfer: Golfer, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    golfer.page.waitForEvent('filechooser'),
    golfer.tap(/^Restore/),
  ]);
  await chooser.setFiles({
    name: 'ATT00001.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
  await golfer.page.locator('[aria-modal=true]').waitFor();
}
