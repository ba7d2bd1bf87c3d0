import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { COLUMN_WIDTH, space } from '@/constants/theme';

export function HttpsNotice(): ReactElement {
  return (
    <View role="main" style={styles.page}>
      <AppText variant="title" role="heading" aria-level={1}>
        Golf Caddy needs HTTPS
      </AppText>
      <AppText>
        Over plain HTTP, a browser cannot save your reads safely or open the app without a signal.
        Use an address that starts with https://, or localhost on the computer that serves it.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, maxWidth: COLUMN_WIDTH, margin: 'auto', gap: space.md, padding: space.lg },
});
