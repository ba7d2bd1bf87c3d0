import * as v from 'valibot';

import { LIES, PIN_POSITIONS, TERRAINS, WIND_DIRECTIONS } from '@/lib/golf/conditions';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

export const CADDY_PATH = '/caddy';
export const CADDY_SLOW_MESSAGE = 'Caddy is slow, try again';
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

export type Question = v.InferOutput<typeof questionSchema>;
/** A section that did not come is empty. */
export type Advice = Record<(typeof SECTIONS)[number], string>;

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
