import { amount, amountParts } from '@/lib/format/amounts';
import type { Measure } from '@/lib/golf/units';

const NUMBER = String.raw`(\d+(?:,\d{3})*(?:\.\d+)?)`;
/** A figure and its unit, after whatever might make it the end of a span. */
const IMPERIAL_FIGURE = new RegExp(
  String.raw`\b(?:(your |an? |the )?${NUMBER}(\s?[-–]\s?| to | and | or ))?${NUMBER}` +
    String.raw`[ -]?(yards?|yds?|feet|foot|ft|inch(?:es)?|mph)\b(?! \([^)]*\d ?(?:c?m|km/h|met))`,
  'gi',
);
const MEASURES: Record<string, Measure> = { y: 'yards', f: 'feet', i: 'inches', m: 'mph' };
/** "5 to 15 yards" is a span, and "7 to 150 yards" is a club and a distance. */
const WIDEST_SPAN = 4;

/** Adds the metric figure after each imperial one. A model's own numbers are never replaced. */
export function withMetricBeside(text: string): string {
  return text.replace(IMPERIAL_FIGURE, (figure: string, ...parts: (string | undefined)[]) => {
    const [article, first, link = '', last, unit = ''] = parts;
    const measure = MEASURES[unit.charAt(0).toLowerCase()] ?? 'yards';
    const [from, to] = [toNumber(first), toNumber(last)];
    const isClub = article !== undefined && /\w/.test(link);
    const isSpan = !isClub && from < to && to <= from * WIDEST_SPAN;
    const start = isSpan ? `${amountParts(from, measure, 'metric').value}–` : '';
    return `${figure} (${start}${amount(to, measure, 'metric')})`;
  });
}

function toNumber(digits: string | undefined): number {
  return Number(digits?.replaceAll(',', ''));
}
