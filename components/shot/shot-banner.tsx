import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors, CORNER, space } from '@/constants/theme';
import type { SavedRecord } from '@/lib/data/records';
import { savedOn } from '@/lib/words/record-words';

interface ShotBannerProps {
  /** The reopened record, or null after a hand-over. */
  record: SavedRecord | null;
  /** Whether a half-entered shot is waiting. */
  hasOwnShot: boolean;
  onLeave: () => void;
}

/** Says what has taken the place of the golfer's own shot, and offers the way back. */
export function ShotBanner({ record, hasOwnShot, onLeave }: ShotBannerProps): ReactElement | null {
  const { isLargeType } = useViewport();
  if (!record && !hasOwnShot) return null;

  return (
    <View testID="shot-banner" style={[styles.banner, !isLargeType && styles.row]}>
      <AppText
        variant="small"
        color={colors.text}
        numberOfLines={4}
        style={[styles.text, !isLargeType && styles.beside]}
      >
        {record ? `Editing ${savedOn(record)}\n${record.note}`.trim() : 'Your earlier shot is kept'}
      </AppText>
      <Button
        look="link"
        label={hasOwnShot ? 'Back to your shot' : 'Start new'}
        onPress={onLeave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, borderRadius: CORNER, backgroundColor: colors.wash },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { marginVertical: 6 },
  beside: { flex: 1 },
});
