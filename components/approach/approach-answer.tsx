import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { useBodyHeight } from '@/components/ui/layout/page';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { colors } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { DrawnApproach } from '@/lib/drawing/approach-sketch';
import { amountParts } from '@/lib/format/amounts';
import { CHIP_FORM, roundedChip } from '@/lib/forms/chip-form';
import type { Outcome } from '@/lib/forms/entry';
import { actualFlight, asChip, type GreenDistances } from '@/lib/golf/approach';
import type { ChipShot } from '@/lib/golf/chip';
import { clamp } from '@/lib/golf/rounding';
import { handOver } from '@/lib/shot/requests';
import { finishWords } from '@/lib/words/approach-words';

import { ClubHeadline, HEADLINE_HEIGHT } from './club-headline';
import { LiveArc } from './live-arc';

/** The picture takes half of what the page has beyond its words and the first inputs. */
const ARC_HEIGHT = { bare: 80, least: 96, most: 230, beyond: 230 };
/** The bars' labels and the figures. */
const CAPTIONS_HEIGHT = 66;
/** Under the first, as with the keyboard up, only the club and the arc stay. */
const PAGE_HEIGHT = { bare: 320, roomy: 480 };

interface ApproachAnswerProps {
  outcome: Outcome<DrawnApproach>;
  onMovePin: (distances: GreenDistances) => void;
}

export function ApproachAnswer({ outcome, onMovePin }: ApproachAnswerProps): ReactElement {
  const bodyHeight = useBodyHeight();
  const { isLargeType } = useViewport();
  const isBare = bodyHeight < PAGE_HEIGHT.bare && !isLargeType;
  const size = bodyHeight < PAGE_HEIGHT.roomy ? 'answer' : 'hero';
  const { bare, least, most, beyond } = ARC_HEIGHT;
  const arcHeight = isBare ? bare : Math.round(clamp((bodyHeight - beyond) / 2, least, most));
  const height = HEADLINE_HEIGHT[size] + arcHeight + (isBare ? 0 : CAPTIONS_HEIGHT);

  const { value: plan, problem } = outcome;
  if (!plan) return <NoAnswer problem={problem} height={height} />;

  return (
    <View style={{ minHeight: height }}>
      <ClubHeadline plan={plan} size={size} />
      <LiveArc plan={plan} height={arcHeight} isBare={isBare} onMovePin={onMovePin} />
      {!isBare && <Figures plan={plan} />}
    </View>
  );
}

function Figures({ plan }: { plan: DrawnApproach }): ReactElement {
  const units = useUnits();
  const { isLargeType } = useViewport();
  const chip = asChip(plan);

  return (
    <Row>
      <Row style={styles.figures}>
        <Figure label="Plays like" {...amountParts(plan.playsLikeYd, 'yards', units)} />
        <Figure label="Land it at" {...amountParts(actualFlight(plan).landAtYd, 'yards', units)} />
      </Row>
      <View style={isLargeType ? styles.below : styles.beside}>
        {chip ? (
          <ChipLink chip={chip} />
        ) : (
          <AppText variant="fine" color={colors.text} style={!isLargeType && styles.finish}>
            {finishWords(plan, units)}
          </AppText>
        )}
      </View>
    </Row>
  );
}

function ChipLink({ chip }: { chip: ChipShot }): ReactElement {
  const units = useUnits();
  const navigate = useNavigate();
  return (
    <Button
      look="link"
      label="Try the chip calculator"
      onPress={() => {
        handOver(CHIP_FORM, roundedChip(chip, units));
        navigate('Chip');
      }}
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '100%', columnGap: 12 },
  beside: { flex: 1, alignItems: 'flex-end' },
  below: { width: '100%' },
  finish: { textAlign: 'right' },
});
