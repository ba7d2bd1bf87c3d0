/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}
