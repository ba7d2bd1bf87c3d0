import type { Page } from '@playwright/test';

type Values = Record<string, string>;

/** Every key and value in the app's storage. */
export function readStore(page: Page): Promise<Values> {
  return page.evaluate(putAndRead, {});
}

export async function writeStore(page: Page, values: Values): Promise<void> {
  await page.evaluate(putAndRead, values);
}

/** Runs in a page where the app has opened its database. */
async function putAndRead(values: Values): Promise<Values> {
  const opening = indexedDB.open('golf-caddy');
  await new Promise((resolve) => opening.addEventListener('success', resolve));
  const store = opening.result.transaction('pages', 'readwrite').objectStore('pages');
  for (const [key, value] of Object.entries(values)) store.put(value, key);
  const [keys, all] = [store.getAllKeys(), store.getAll()];
  await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
  opening.result.close();
  return Object.fromEntries(keys.result.map((key, i) => [key, all.result[i]]));
}
