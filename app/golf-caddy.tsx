import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/ui/buttons/tap-shield';
import { Toast } from '@/components/ui/feedback/toast';
import { colors, COLUMN_WIDTH } from '@/constants/theme';
import { openData } from '@/lib/data/app-data';

import { cacheForOffline } from './hosting';
import { loadFonts } from './load-fonts';
import { Navigator } from './navigator';
import { RecoveryBoundary } from './recovery-boundary';

export function GolfCaddy(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const [hasRestarted, setRestarted] = useState(false);

  useEffect(() => {
    void Promise.allSettled([openData(), loadFonts()]).then(() => {
      setReady(true);
      hide();
      cacheForOffline();
    });
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <View style={styles.column}>
          <RecoveryBoundary onRestart={() => setRestarted(true)}>
            <Navigator startsAtHome={hasRestarted} />
            <Toast />
          </RecoveryBoundary>
        </View>
      </SafeAreaProvider>
      <TapShield />
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    backgroundColor: colors.recess,
    // A right-to-left language would mirror the controls, but not the green. Left must stay left.
    ...Platform.select({ native: { direction: 'ltr' } as const }),
  },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.page,
  },
});
