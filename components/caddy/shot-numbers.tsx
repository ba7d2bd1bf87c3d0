import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AddClubsLink } from '@/components/calibration/add-clubs-link';
import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { amountParts, dotted } from '@/lib/format/amounts';
import { estimateShot, type ShotConditions } from '@/lib/golf/conditions';
import { outOfRangeWords } from '@/lib/words/approach-words';
import { adjustmentWords, aimOffWords } from '@/lib/words/caddy-words';

export const SHOT_NUMBERS_HEIGHT = 66;

interface ShotNumbersProps {
  shot: ShotConditions;
  bagClub: AiConsult['bagClub'];
}

/** What the phone works out by itself: the plays-like distance, its parts and the golfer's club. */
export function ShotNumbers({ shot, bagClub }: ShotNumbersProps): ReactElement {
  const units = useUnits();
  const estimate = estimateShot(shot);
  const playsLike = amountParts(estimate.playsLikeYd, 'yards', units);
  const details = dotted(
    adjustmentWords(estimate, units),
    aimOffWords(estimate, units),
    bagClub !== null && bagClub.shortByYd > 0 && outOfRangeWords(bagClub.shortByYd, units),
  );

  return (
    <LiveAnswer
      spoken={dotted(`Plays like ${playsLike.value} ${playsLike.unit}`, bagClub?.name, details)}
      style={styles.numbers}
    >
      <Row>
        <Figure label="Plays like" {...playsLike} />
        {bagClub && (
          <Figure label="From your bag" value={bagClub.name} unit={`${bagClub.powerPct}%`} />
        )}
        {estimate.isFeelShot && <Figure label="No full swing" value="Feel shot" />}
        {!bagClub && !estimate.isFeelShot && <AddClubsLink />}
      </Row>
      <AppText variant="small">
        {details ? `Estimate: ${details}` : 'Plays its true distance'}
      </AppText>
    </LiveAnswer>
  );
}

const styles = StyleSheet.create({ numbers: { minHeight: SHOT_NUMBERS_HEIGHT, gap: 2 } });
