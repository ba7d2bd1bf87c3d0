import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddClubsLink } from '@/components/calibration/add-clubs-link';
import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { ClubAndPower } from '@/components/ui/text/club-and-power';
import { Figure } from '@/components/ui/text/figure';
import { colors, space } from '@/constants/theme';
import { useProfile, useUnits } from '@/lib/data/profile';
import { amountParts, dotted } from '@/lib/format/amounts';
import { playableClubs } from '@/lib/golf/bag';
import { aimOffFor, BARRED_KINDS, type BagClub } from '@/lib/golf/club-choice';
import { estimateShot, type ShotConditions } from '@/lib/golf/conditions';
import {
  adjustmentWords,
  aimOffWords,
  clubOutcomeWords,
  powerWords,
} from '@/lib/words/caddy-words';

export const SHOT_NUMBERS_HEIGHT = 83;

interface ShotNumbersProps {
  shot: ShotConditions;
  bagClub: BagClub | null;
}

/** What the phone works out by itself: the golfer's club, the plays-like distance and its parts. */
export function ShotNumbers({ shot, bagClub }: ShotNumbersProps): ReactElement {
  const units = useUnits();
  const clubs = useProfile((profile) => profile.clubs);
  const { isLargeType } = useViewport();
  const estimate = estimateShot(shot);
  const { isFeelShot } = estimate;
  const needsClubs = !bagClub && playableClubs(clubs, BARRED_KINDS[shot.lie]).length === 0;
  const label = isFeelShot ? 'To the pin' : 'Plays like';
  const distance = amountParts(estimate.playsLikeYd, 'yards', units);
  const outcome = bagClub && clubOutcomeWords(bagClub, units);
  const details = dotted(
    adjustmentWords(estimate, units),
    aimOffWords(aimOffFor(shot, bagClub), units),
  );
  const unadjusted = isFeelShot ? 'No full swing: play it by technique' : 'Plays its true distance';

  return (
    <LiveAnswer
      spoken={dotted(
        bagClub && `${bagClub.name} ${powerWords(bagClub)}`,
        outcome,
        `${label} ${distance.value} ${distance.unit}`,
        details,
      )}
      style={styles.numbers}
    >
      <View style={!isLargeType && styles.row}>
        {bagClub && <ClubAndPower name={bagClub.name} power={powerWords(bagClub)} />}
        {isFeelShot && <AppText variant="answer">Feel shot</AppText>}
        {!isFeelShot && needsClubs && <AddClubsLink />}
        <View>
          <Figure label={label} {...distance} />
        </View>
      </View>
      {outcome ? (
        <AppText variant="small" color={colors.text}>
          {outcome}
        </AppText>
      ) : null}
      <AppText variant="small">{details ? `Estimate: ${details}` : unadjusted}</AppText>
    </LiveAnswer>
  );
}

const styles = StyleSheet.create({
  numbers: { minHeight: SHOT_NUMBERS_HEIGHT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
