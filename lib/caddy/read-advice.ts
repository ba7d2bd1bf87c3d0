import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

import { SECTIONS, type Advice } from './contract';
import { embeddedObjects } from './embedded-json';
import { isWebPage, toPlainText, withoutThinking } from './plain-text';

/** The most text that a record has room for, over all its sections. */
const MAX_ADVICE_LENGTH = 8000;
const STARTS_WITH_TAG = /^<[a-z!]/i;

/**
 * The advice in a model's text or a server's body: the sections that came, or plain text whole
 * under Setup. Undefined where there is nothing that a golfer could use.
 */
export function readAdvice(text: string): Advice | undefined {
  const json = parseJsonAs(v.unknown(), text);
  if (typeof json === 'string') return readAdvice(json);

  const advice = json === undefined ? adviceInProse(withoutThinking(text)) : fullestAdvice([json]);
  const { length } = advice ? filledSections(advice).join('') : '';
  return length > 0 && length <= MAX_ADVICE_LENGTH ? advice : undefined;
}

function adviceInProse(text: string): Advice | undefined {
  // A page's scripts hold JSON too, and a clubhouse's may well have a "club" in it.
  if (isWebPage(text)) return undefined;
  const advice = fullestAdvice(embeddedObjects(text));
  if (advice || STARTS_WITH_TAG.test(text)) return advice;
  return { setup: toPlainText(text), swing: '', club: '', mistake: '' };
}

/** Looks inside a wrapper such as `{ "advice": … }` too. Of equals, the last is the correction. */
function fullestAdvice(objects: unknown[]): Advice | undefined {
  const candidates = objects
    .filter(isObject)
    .flatMap((object) => [...Object.values(object).filter(isObject), object])
    .map(sectionsOf);

  let fullest: Advice | undefined;
  for (const advice of candidates) {
    if (!fullest || filledSections(advice).length >= filledSections(fullest).length)
      fullest = advice;
  }
  return fullest;
}

/** With no schema to hold them, models write "Setup" or "mistake_to_avoid", and lists of lines. */
function sectionsOf(object: Record<string, unknown>): Advice {
  function section(name: keyof Advice): string {
    const value =
      object[name] ??
      Object.entries(object).find(([key]) => key.toLowerCase().startsWith(name))?.[1];
    const lines = [value].flat().filter((line) => typeof line === 'string');
    return toPlainText(lines.join('\n'));
  }
  return {
    setup: section('setup'),
    swing: section('swing'),
    club: section('club'),
    mistake: section('mistake'),
  };
}

function filledSections(advice: Advice): string[] {
  return SECTIONS.map((name) => advice[name]).filter(Boolean);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
