import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { AppText } from '@/components/ui/text/app-text';
import { colors } from '@/constants/theme';
import { dotted } from '@/lib/format/amounts';
import type { ChipAdvice } from '@/lib/golf/chip';
import { OUTSIDE_RULE_MESSAGE, TECHNIQUE_CARDS } from '@/lib/words/chip-words';

export const CHIP_ANSWER_HEIGHT = 112;

export function ChipAnswer({ plan }: { plan: ChipAdvice }): ReactElement {
  const how = dotted(TECHNIQUE_CARDS[plan.technique].name, `roll ratio ${Math.max(0, plan.ratio)}`);
  const warning = plan.outsideRule && OUTSIDE_RULE_MESSAGE;

  return (
    <LiveAnswer spoken={dotted(plan.club, how, warning)} style={styles.answer}>
      <AppText variant="caption">Club, by the Rule of 12</AppText>
      <AppText variant={plan.club.length > 10 ? 'answer' : 'hero'}>{plan.club}</AppText>
      <AppText>{how}</AppText>
      {warning && (
        <AppText variant="small" color={colors.error}>
          {warning}
        </AppText>
      )}
    </LiveAnswer>
  );
}

const styles = StyleSheet.create({ answer: { minHeight: CHIP_ANSWER_HEIGHT } });
