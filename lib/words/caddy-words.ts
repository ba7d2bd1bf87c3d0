import type { Advice } from '@/lib/caddy/contract';
import type { AiConsult } from '@/lib/data/records';
import { amount, dotted, elevationWords, signed, slopeWords, yardsIn } from '@/lib/format/amounts';
import type { BagClub, KnownGreen } from '@/lib/golf/club-choice';
import type { ClubKind } from '@/lib/golf/club-names';
import type {
  Lie,
  PinPosition,
  ShotConditions,
  ShotEstimate,
  Terrain,
  WindDirection,
} from '@/lib/golf/conditions';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

import { outOfRangeWords, partSwingWords } from './approach-words';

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

/** "ball_above_feet" as "Ball above feet". */
export function choiceWords(choice: Lie | Terrain | PinPosition | ClubKind): string {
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
  const items = Object.entries(adjustments).map(([cause, yards]) => {
    const shown = toShown(yards, unit, 1);
    return shown !== 0 && `${cause} ${signed(shown)}`;
  });
  return dotted(...items);
}

export function aimOffWords(aimOffYd: number, units: Units): string | null {
  if (aimOffYd === 0) return null;
  return `aim ${amount(Math.abs(aimOffYd), 'yards', units)} ${aimOffYd > 0 ? 'right' : 'left'}`;
}

/** "97%", or "lay-up". Nobody calls a full drive on a long hole a lay-up. */
export function powerWords({ powerPct, leavesYd, kind }: BagClub): string {
  return leavesYd === undefined || kind === 'driver' ? `${powerPct}%` : 'lay-up';
}

/** What the golfer's club does: "Carry 140 yd · roll 15 yd", or "Out of range · leaves 87 yd". */
export function clubOutcomeWords(club: BagClub, units: Units): string {
  const { flight, partSwing, leavesYd, shortByYd } = club;
  const yards = yardsIn(units);
  if (leavesYd !== undefined) return `Out of range · leaves ${yards(leavesYd)}`;
  if (!flight) return shortByYd > 0 ? outOfRangeWords(shortByYd, units) : '';
  return dotted(
    `Carry ${yards(flight.carryYd)}${shortByYd > 0 ? `, ${yards(shortByYd)} short` : ''}`,
    `roll ${yards(flight.rollYd)}`,
    partSwing && partSwingWords(partSwing),
  );
}

export function knownGreenWords({ frontGapYd, slopePct }: KnownGreen, units: Units): string {
  const gap = amount(frontGapYd, 'yards', units);
  const slope = slopePct === 0 ? '' : `, ${slopeWords(slopePct)}`;
  return `From Approach: ${gap} of green before the pin${slope}.`;
}

export function summarizeConsult(
  consult: AiConsult,
  units: Units,
): { result: string; shot: string } {
  const { status, bagClub } = consult;
  return {
    result: dotted(
      CONSULT_STATUS[status],
      bagClub && `${bagClub.name} ${powerWords(bagClub)}`,
      bagClub?.leavesYd !== undefined && `leaves ${amount(bagClub.leavesYd, 'yards', units)}`,
    ),
    shot: shotSummary(consult, units),
  };
}
