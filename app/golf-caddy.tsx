import Feather from '@expo/vector-icons/Feather';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/ui/buttons/tap-shield';
import { Toast } from '@/components/ui/feedback/toast';
import { colors, COLUMN_WIDTH, serif } from '@/constants/theme';
import { openData } from '@/lib/data/app-data';

import { Navigator } from './navigator';
import { RecoveryBoundary } from './recovery-boundary';

const FONTS = {
  [serif.medium]: Fraunces_500Medium,
  [serif.bold]: Fraunces_700Bold,
  ...Feather.font,
};

export function GolfCaddy(): ReactElement | null {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([openData(), loadAsync(FONTS)]).then(() => {
      setReady(true);
      hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <View style={styles.column}>
          <RecoveryBoundary>
            <Navigator />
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
