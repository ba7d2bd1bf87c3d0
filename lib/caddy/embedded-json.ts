import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

/**
 * The outermost JSON objects in a text, found in one pass. A text that ends inside an object was
 * cut off, and gives none.
 */
export function embeddedObjects(text: string): unknown[] {
  const objects: unknown[] = [];
  const opening = /\{\s*"/g;
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    const end = endOfObject(text, found.index);
    if (end === undefined) return [];
    const object = parseJsonAs(v.unknown(), repair(text.slice(found.index, end)));
    if (object) objects.push(object);
    opening.lastIndex = end;
  }
  return objects;
}

function endOfObject(text: string, start: number): number | undefined {
  let depth = 0;
  let isInString = false;
  for (let at = start; at < text.length; at++) {
    const character = text[at];
    if (character === '\\') at++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '{') depth++;
    else if (character === '}' && --depth === 0) return at + 1;
  }
  return undefined;
}

/** Small models break lines inside a string, and leave a comma after the last one. */
function repair(json: string): string {
  return json.replace(/\s+/g, ' ').replace(/, ?\}$/, '}');
}
