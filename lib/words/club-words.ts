import { amount, dotted } from '@/lib/format/amounts';
import { PART_SWING_WORDS } from '@/lib/format/swings';
import { SWING_LENGTHS, type Club } from '@/lib/golf/bag';
import type { Units } from '@/lib/golf/units';

import { choiceWords } from './caddy-words';

/** "80 yd · wedge · chip number 12 · ¾ swing 62 yd". */
export function describeClub(club: Club, units: Units): string {
  const partSwings = SWING_LENGTHS.map((length) => {
    const carryYd = club.partCarriesYd?.[length];
    return (
      carryYd !== undefined &&
      `${PART_SWING_WORDS[length].replace(' ', '\u00A0')} ${amount(carryYd, 'yards', units)}`
    );
  });
  return dotted(
    amount(club.fullCarryYd, 'yards', units),
    choiceWords(club.kind).toLowerCase(),
    club.chipNumber !== null && `chip number ${club.chipNumber}`,
    ...partSwings,
  );
}
