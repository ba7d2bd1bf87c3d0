import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveAnswer } from '@/components/ui/live-answer';
import { Type } from '@/components/ui/type';
import { ink } from '@/constants/theme';
import type { ChipAdvice } from '@/lib/golf/chip';
import { dotted } from '@/lib/words/amounts';
import { OUTSIDE_RULE_MESSAGE, TECHNIQUE_CARDS } from '@/lib/words/chip-words';

export const CHIP_ANSWER_HEIGHT = 112;

export function ChipAnswer({ plan }: { plan: ChipAdvice }): ReactElement {
  const how = dotted(
    TECHNIQUE_CARDS[plan.technique].name,
    `roll ratio ${String(plan.ratio).replace('-', '−')}`,
  );
  const warning = plan.outsideRule && OUTSIDE_RULE_MESSAGE;

  return (
    <LiveAnswer spoken={dotted(plan.club, how, warning)} style={styles.answer}>
      <Type variant="caption">Club, by the Rule of 12</Type>
      <Type variant={plan.club.length > 10 ? 'answer' : 'hero'}>{plan.club}</Type>
      <Type>{how}</Type>
      {warning && (
        <Type variant="small" color={ink.error}>
          {warning}
        </Type>
      )}
    </LiveAnswer>
  );
}

const styles = StyleSheet.create({ answer: { minHeight: CHIP_ANSWER_HEIGHT } });
