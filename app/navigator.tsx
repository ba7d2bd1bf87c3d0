import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUT_OF_REACH } from '@/components/ui/platform-props';
import { Icon, type IconName } from '@/components/ui/text/icon';
import { TOOL_ICONS } from '@/components/ui/text/tool-icons';
import type { Routes } from '@/constants/routes';
import { colors, serif } from '@/constants/theme';
import type { Tool } from '@/lib/data/records';
import { TOOL_NAMES } from '@/lib/words/record-words';

import { ApproachScreen } from './approach-screen';
import { CaddyScreen } from './caddy-screen';
import { CalibrationScreen } from './calibration-screen';
import { ChipScreen } from './chip-screen';
import { HistoryScreen } from './history-screen';
import { HomeScreen } from './home-screen';
import { LINKING } from './linking';
import { PuttScreen } from './putt-screen';
import { SettingsScreen } from './settings-screen';
import { TabButton } from './tab-button';

const IS_WEB = Platform.OS === 'web';
const TAB_BAR_HEIGHT = 56;
const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    card: colors.card,
    border: colors.hairline,
  },
};
const PAGE_TITLE: DocumentTitleOptions = {
  formatter: (options, route) =>
    route?.name === 'Home' ? 'Golf Caddy' : `${options?.title ?? route?.name} · Golf Caddy`,
};
const OFF_THE_BAR: BottomTabNavigationOptions = {
  tabBarButton: () => null,
  tabBarItemStyle: { display: 'none' },
};

const Tabs = createBottomTabNavigator<Routes>();

interface NavigatorProps {
  /** After a crash, the browser's address would only reopen the screen that failed. */
  startsAtHome: boolean;
}

export function Navigator({ startsAtHome }: NavigatorProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    // Dismissing the keyboard blurs the field, which checks and keeps what was typed.
    <NavigationContainer
      theme={THEME}
      direction="ltr"
      linking={IS_WEB ? LINKING : undefined}
      initialState={startsAtHome ? { routes: [{ name: 'Home' }] } : undefined}
      documentTitle={PAGE_TITLE}
      onStateChange={() => Keyboard.dismiss()}
    >
      <Tabs.Navigator
        // A browser's history keeps every visit, and the two must stay in step.
        backBehavior={IS_WEB ? 'fullHistory' : 'history'}
        tabBar={(props) => (
          <View role="navigation">
            <BottomTabBar {...props} />
          </View>
        )}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{
          tabBarButton: (props) => <TabButton {...props} />,
          headerShown: false,
          tabBarActiveTintColor: colors.pine,
          tabBarInactiveTintColor: colors.caption,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} options={tab('Home', 'home')} />
        <Tabs.Screen name="Putt" component={PuttScreen} options={toolTab('putt')} />
        <Tabs.Screen name="Chip" component={ChipScreen} options={toolTab('chip')} />
        <Tabs.Screen name="Approach" component={ApproachScreen} options={toolTab('approach')} />
        <Tabs.Screen name="Caddy" component={CaddyScreen} options={toolTab('caddy')} />
        <Tabs.Screen name="History" component={HistoryScreen} options={OFF_THE_BAR} />
        <Tabs.Screen name="Settings" component={SettingsScreen} options={OFF_THE_BAR} />
        <Tabs.Screen name="Calibration" component={CalibrationScreen} options={OFF_THE_BAR} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function Scene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.scene} {...(!useIsFocused() && OUT_OF_REACH)}>
      {children}
    </View>
  );
}

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={21} color={color} />,
  };
}

function toolTab(tool: Tool): BottomTabNavigationOptions {
  return tab(TOOL_NAMES[tool], TOOL_ICONS[tool]);
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  label: { fontFamily: serif.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
