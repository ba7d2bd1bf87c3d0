import { SECTIONS } from './contract';

const THINKING_START = /<(?:think|thinking|thought|reasoning)>|\[THINK\]/i;
const THINKING_END = /<\/(?:think|thinking|thought|reasoning)>|\[\/THINK\]/i;

const PAGE_TAG = /<(?:!doctype|\?xml|html|head|body|meta|script|iframe|form|div|img)[\s>]/i;
const EMPHASIS_TAG = /<\/?(?:b|i|u|em|strong)>/gi;
const LINE_TAGS = /(?:<\/?(?:br|p|ul|ol|li) ?\/?>\s*)+/gi;
const CODE_FENCE = /```(?:\w+$)?/gm;

/** What gives away markup or JSON, whole or broken. */
const SIGNS_OF_CODE = [
  PAGE_TAG,
  /<\/\w+>/,
  /^\{|^\[\s*(?:["{[\]]|$)/,
  /\{\s*(?:["'“\\}]|\w+\s*:|$)/,
  new RegExp(`"(?:${SECTIONS.join('|')})"\\s*:`, 'i'),
];

/**
 * Some chat templates open the thinking themselves, so all before a lone end tag is thinking. So is
 * all after a start tag that never ends.
 */
export function withoutThinking(text: string): string {
  const parts = text.split(THINKING_END);
  let spoken = '';
  for (const [index, part] of parts.entries()) {
    const start = part.search(THINKING_START);
    if (start >= 0) spoken += part.slice(0, start);
    else if (index === parts.length - 1) spoken += part;
    else spoken = '';
  }
  return spoken.trim();
}

export function isWebPage(text: string): boolean {
  return PAGE_TAG.test(text);
}

/** The text as a golfer can read it, or '' where it is JSON or markup rather than words. */
export function toPlainText(text: string): string {
  const words = withoutThinking(text)
    .replace(EMPHASIS_TAG, '')
    .replace(LINE_TAGS, '\n')
    .replace(CODE_FENCE, '')
    .trim();
  const isPlaceholder = /^[.…]+$/.test(words);
  return isPlaceholder || SIGNS_OF_CODE.some((sign) => sign.test(words)) ? '' : words;
}
