import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddClubsLink } from '@/components/calibration/add-clubs-link';
import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { ClubAndPower } from '@/components/ui/text/club-and-power';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { dotted } from '@/lib/format/amounts';
import type { ApproachAdvice } from '@/lib/golf/approach';
import { approachAside, approachHeadline } from '@/lib/words/approach-words';

export const HEADLINE_HEIGHT = { hero: 54, answer: 46 };
/** In characters. A longer aside takes three fine lines in place of two small ones. */
const LONGEST_ASIDE = 27;

interface ClubHeadlineProps {
  plan: ApproachAdvice;
  size: keyof typeof HEADLINE_HEIGHT;
}

/** The club, and another way to hit the shot, at one height whatever they are called. */
export function ClubHeadline({ plan, size }: ClubHeadlineProps): ReactElement {
  const units = useUnits();
  const { isLargeType } = useViewport();
  const [name, figure] = approachHeadline(plan, units);
  const aside = approachAside(plan, units);
  const isLong = aside !== null && aside.length > LONGEST_ASIDE;
  const lines = isLong ? 3 : 2;

  return (
    <LiveAnswer
      spoken={dotted(`${name} ${figure}`, aside)}
      style={[!isLargeType && styles.row, { minHeight: HEADLINE_HEIGHT[size] }]}
    >
      <ClubAndPower name={name} power={figure} size={size} />
      <View style={!isLargeType && styles.beside}>
        {aside && (
          <AppText
            variant={isLong ? 'fine' : 'small'}
            color={plan.outOfRange ? colors.error : colors.text}
            numberOfLines={isLargeType ? undefined : lines}
            style={!isLargeType && styles.aside}
          >
            {plan.outOfRange ? aside.replace(' · ', '\n') : aside}
          </AppText>
        )}
        {plan.clubName === null && <AddClubsLink />}
      </View>
    </LiveAnswer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1, minWidth: 88, marginLeft: space.xs, alignItems: 'flex-end' },
  aside: { textAlign: 'right' },
});
