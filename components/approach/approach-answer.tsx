import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddClubsLink } from '@/components/calibration/add-clubs-link';
import { Button } from '@/components/ui/buttons/button';
import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { useBodyHeight } from '@/components/ui/layout/page';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { DrawnApproach } from '@/lib/drawing/approach-sketch';
import { amountParts, dotted } from '@/lib/format/amounts';
import type { Outcome } from '@/lib/forms/entry';
import { CHIP_UNDER_POWER_PCT, type GreenDistances } from '@/lib/golf/approach';
import { clamp } from '@/lib/golf/rounding';
import { closeRecord } from '@/lib/shot/requests';
import { approachAside, approachHeadline } from '@/lib/words/approach-words';

import { LiveArc } from './live-arc';

/** The answer takes this share of the page, and the picture what its words leave. */
const PAGE_SHARE = 0.6;
const WORDS_HEIGHT = { full: 166, bare: 48 };
/** Under this much room, as with the keyboard up, only the club and the arc stay. */
const BARE_UNDER = 360;
const LONGEST_HERO = 8;
const BESIDE_WIDTH = 84;

interface ApproachAnswerProps {
  outcome: Outcome<DrawnApproach>;
  onMovePin: (distances: GreenDistances) => void;
}

export function ApproachAnswer({ outcome, onMovePin }: ApproachAnswerProps): ReactElement {
  const units = useUnits();
  const navigate = useNavigate();
  const { fontScale } = useViewport();
  const bodyHeight = useBodyHeight();
  const isBare = bodyHeight < BARE_UNDER;
  const wordsHeight = isBare ? WORDS_HEIGHT.bare : WORDS_HEIGHT.full;
  const arcHeight = Math.round(clamp(bodyHeight * PAGE_SHARE - wordsHeight, 64, 230));

  const { value: plan, problem } = outcome;
  if (!plan) return <NoAnswer problem={problem} height={arcHeight + wordsHeight} />;

  const headline = approachHeadline(plan, units);
  const aside = approachAside(plan, units);
  const isChip = plan.powerPct !== null && plan.powerPct < CHIP_UNDER_POWER_PCT;

  return (
    <View style={[styles.answer, { minHeight: arcHeight + wordsHeight }]}>
      <LiveAnswer spoken={dotted(headline, aside)}>
        <Row style={!isBare && styles.headline}>
          <AppText
            variant={isBare || headline.length > LONGEST_HERO ? 'answer' : 'hero'}
            style={styles.club}
          >
            {headline}
          </AppText>
          {aside && !isChip && (
            <AppText
              variant="small"
              color={plan.outOfRange ? colors.error : undefined}
              style={[styles.beside, styles.aside]}
            >
              {aside.replace(' · ', '\n')}
            </AppText>
          )}
          {isChip && (
            <View style={[styles.beside, { flexBasis: BESIDE_WIDTH * fontScale }]}>
              <Button
                look="link"
                label="Try the chip calculator"
                onPress={() => {
                  closeRecord('chip');
                  navigate('Chip');
                }}
              />
            </View>
          )}
          {plan.clubName === null && <AddClubsLink />}
        </Row>
      </LiveAnswer>
      <LiveArc plan={plan} height={arcHeight} isBare={isBare} onMovePin={onMovePin} />
      {!isBare && (
        <Row>
          <Figure label="Plays like" {...amountParts(plan.playsLikeYd, 'yards', units)} />
          <Figure label="Land it at" {...amountParts(plan.landAtYd, 'yards', units)} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.xs },
  headline: { minHeight: 54 },
  club: { flexShrink: 1 },
  // It wraps in its place, so that the picture and the inputs stay under the thumb.
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: BESIDE_WIDTH, alignItems: 'flex-end' },
  aside: { textAlign: 'right' },
});
