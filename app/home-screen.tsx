import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolTile } from '@/components/home/tool-tile';
import { UnreadableNotice } from '@/components/records/unreadable-notice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Tappable } from '@/components/ui/tappable';
import { Type } from '@/components/ui/type';
import { useGoTo } from '@/components/ui/use-go-to';
import { CORNER, ink, space } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';
import { TOOLS } from '@/lib/data/records';

const SET_UP = 'Set your step length and putter calibration';

export function HomeScreen(): ReactElement {
  const isCalibrated = useProfile((profile) => profile.putter !== null);
  const unreadable = useProfile((profile) => profile.unreadable);
  const goTo = useGoTo();

  return (
    <Page
      title="Golf Caddy"
      actions={
        <>
          <Button look="secondary" icon="clock" label="History" onPress={() => goTo('History')} />
          <Button
            look="secondary"
            icon="settings"
            label="Settings"
            onPress={() => goTo('Settings')}
          />
        </>
      }
    >
      <UnreadableNotice count={unreadable} />
      {!isCalibrated && (
        <Tappable label={SET_UP} style={styles.prompt} onPress={() => goTo('Settings')}>
          <Type variant="control" color={ink.pine} style={styles.promptText}>
            {SET_UP}
          </Type>
          <Icon name="chevron-right" color={ink.pine} />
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
    backgroundColor: ink.wash,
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
