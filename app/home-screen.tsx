import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolTile } from '@/components/home/tool-tile';
import { UnreadableNotice } from '@/components/settings/unreadable-notice';
import { Button } from '@/components/ui/buttons/button';
import { Tappable } from '@/components/ui/buttons/tappable';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { Page } from '@/components/ui/layout/page';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, CORNER, space } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';
import { TOOLS } from '@/lib/data/records';

const SET_UP = 'Set your step length and putter calibration';

export function HomeScreen(): ReactElement {
  const isCalibrated = useProfile((profile) => profile.putter !== null);
  const unreadable = useProfile((profile) => profile.unreadable);
  const navigate = useNavigate();

  return (
    <Page
      title="Golf Caddy"
      actions={
        <>
          <Button
            look="secondary"
            icon="clock"
            label="History"
            onPress={() => navigate('History')}
          />
          <Button
            look="secondary"
            icon="settings"
            label="Settings"
            onPress={() => navigate('Settings')}
          />
        </>
      }
    >
      <UnreadableNotice unreadable={unreadable} />
      {!isCalibrated && (
        <Tappable label={SET_UP} style={styles.prompt} onPress={() => navigate('Settings')}>
          <AppText variant="control" color={colors.pine} style={styles.promptText}>
            {SET_UP}
          </AppText>
          <Icon name="chevron-right" color={colors.pine} />
        </Tappable>
      )}
      <View style={styles.tiles}>
        {TOOLS.map((tool) => (
          <ToolTile key={tool} tool={tool} />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 12,
    borderRadius: CORNER,
    backgroundColor: colors.wash,
  },
  promptText: { flex: 1 },
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.sm,
  },
});
