import * as v from 'valibot';

import { LIES, PIN_POSITIONS, TERRAINS, WIND_DIRECTIONS } from '@/lib/golf/conditions';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

export const CADDY_PATH = '/caddy';
export const CADDY_SLOW_MESSAGE = 'Caddy is slow, try again';
/** The most text that one reply holds, over all its sections. */
const MAX_REPLY_LENGTH = 8000;
export const MAX_MODEL_NAME_LENGTH = 120;
export const SECTIONS = ['setup', 'swing', 'club', 'mistake'] as const;

/** All that ever leaves the phone. */
export const questionFields = {
  lie: v.picklist(LIES),
  terrain: v.picklist(TERRAINS),
  windMph: numberIn(RANGES.windMph),
  windDir: v.picklist(WIND_DIRECTIONS),
  elevationYd: numberIn(RANGES.elevationYd),
  pinPosition: v.picklist(PIN_POSITIONS),
  distanceYd: numberIn(RANGES.distanceYd),
  notes: textUpTo(LIMITS.noteLength),
};

export const questionSchema = v.strictObject(questionFields);

const section = v.pipe(v.string(), v.trim());
export const adviceSchema = v.object({
  setup: section,
  swing: section,
  club: section,
  mistake: section,
});

export type Question = v.InferOutput<typeof questionSchema>;
export type Advice = v.InferOutput<typeof adviceSchema>;

export interface Answer extends Advice {
  /** Who answered. Null where the reply did not say. */
  model: string | null;
}

export interface Failure {
  error: string;
  /** Written for a golfer. */
  message: string;
}

export type Reply = Answer | Failure;

export interface CaddyService {
  /** Resolves with a Failure for anything that goes wrong. */
  ask(input: Question, signal?: AbortSignal): Promise<Reply>;
}

/** Picks the eight fields out of anything that holds them, such as a saved consult. */
export function questionOf(source: Question): Question {
  const { lie, terrain, windMph, windDir, elevationYd, pinPosition, distanceYd, notes } = source;
  return { lie, terrain, windMph, windDir, elevationYd, pinPosition, distanceYd, notes };
}

export function isSameQuestion(a: Question, b: Question): boolean {
  return JSON.stringify(questionOf(a)) === JSON.stringify(questionOf(b));
}

/** Text that is not the four sections goes whole under Setup. */
export function asOneBlock(text: string): Advice {
  return { setup: text.trim(), swing: '', club: '', mistake: '' };
}

/** Whether there is some advice, and no more than a record has room for. */
export function isUsable(advice: Advice): boolean {
  const length = SECTIONS.reduce((total, name) => total + advice[name].length, 0);
  return length > 0 && length <= MAX_REPLY_LENGTH;
}
