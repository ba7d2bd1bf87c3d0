import type { Advice } from '@/lib/caddy/contract';
import type { AiConsult } from '@/lib/data/records';
import { amount, amountParts, dotted, elevationWords, signed } from '@/lib/format/amounts';
import type {
  Lie,
  PinPosition,
  ShotConditions,
  ShotEstimate,
  Terrain,
  WindDirection,
} from '@/lib/golf/conditions';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

export const SECTION_TITLES: Record<keyof Advice, string> = {
  setup: 'Setup',
  swing: 'Swing',
  club: 'Club',
  mistake: 'One mistake to avoid',
};

export const WIND_WORDS: Record<WindDirection, string> = {
  head: 'Into you',
  head_right: 'Into you, off the right',
  right: 'From the right',
  tail_right: 'Helping, off the right',
  tail: 'Helping',
  tail_left: 'Helping, off the left',
  left: 'From the left',
  head_left: 'Into you, off the left',
};

const CONSULT_STATUS: Record<AiConsult['status'], string> = {
  draft: 'Draft',
  pending: 'Waiting for the caddy',
  answered: 'Answered',
  failed: 'Failed',
};

const IMPERIAL_FIGURE =
  /\b(\d+(?:\.\d+)?)(?:(\s?[-–]\s?| to )(\d+(?:\.\d+)?))?[ -]?(yards?|yds?|mph)\b/gi;

/** "ball_above_feet" as "Ball above feet". */
export function choiceWords(choice: Lie | Terrain | PinPosition): string {
  return choice.charAt(0).toUpperCase() + choice.slice(1).replaceAll('_', ' ');
}

/** "150 yd · rough · ball above feet · 10 mph into you". */
export function shotSummary(shot: ShotConditions, units: Units): string {
  const { distanceYd, lie, terrain, windMph, windDir, elevationYd } = shot;
  return dotted(
    amount(distanceYd, 'yards', units),
    choiceWords(lie),
    terrain !== 'flat' && terrainWords(terrain),
    elevationYd !== 0 && elevationWords(elevationYd, units),
    windMph > 0 && `${amount(windMph, 'mph', units)} ${WIND_WORDS[windDir]}`,
  ).toLowerCase();
}

/** Tells an uphill stance from an uphill shot. */
function terrainWords(terrain: Terrain): string {
  return choiceWords(terrain) + (terrain.startsWith('ball') ? '' : ' stance');
}

/** "wind +15 · lie +8". */
export function adjustmentWords({ adjustments }: ShotEstimate, units: Units): string {
  const unit = unitOf('yards', units);
  const items = Object.entries(adjustments).map(
    ([cause, yards]) => yards !== 0 && `${cause} ${signed(toShown(yards, unit, 1))}`,
  );
  return dotted(...items);
}

export function aimOffWords({ aimOffYd }: ShotEstimate, units: Units): string | null {
  if (aimOffYd === 0) return null;
  return `aim ${amount(Math.abs(aimOffYd), 'yards', units)} ${aimOffYd > 0 ? 'right' : 'left'}`;
}

/** The caddy is never told the golfer's units, so its yards and mph are converted for display. */
export function inGolfersUnits(advice: string, units: Units): string {
  if (units === 'imperial') return advice;
  return advice.replace(
    IMPERIAL_FIGURE,
    (_, from: string, link: string | undefined, to: string | undefined, unit: string) => {
      const measure = unit.toLowerCase() === 'mph' ? 'mph' : 'yards';
      const lead = link ? amountParts(Number(from), measure, units).value + link : '';
      return lead + amount(Number(to ?? from), measure, units);
    },
  );
}

export function summarizeConsult(
  consult: AiConsult,
  units: Units,
): { result: string; shot: string } {
  return {
    result: dotted(CONSULT_STATUS[consult.status], consult.bagClub?.name),
    shot: shotSummary(consult, units),
  };
}
