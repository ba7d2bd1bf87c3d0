import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { TOOL_ICONS } from '@/components/ui/tool-icons';
import { Type } from '@/components/ui/type';
import { useGoTo } from '@/components/ui/use-go-to';
import { useViewport } from '@/components/ui/use-viewport';
import { TOOL_ROUTES } from '@/constants/routes';
import { CORNER, ink, space } from '@/constants/theme';
import { leaveSavedShot } from '@/lib/data/open-shots';
import type { Tool } from '@/lib/data/records';

import { ToolArt } from './tool-art';

const TILES: Record<Tool, { title: string; gives: string }> = {
  putt: { title: 'Putt Calculator', gives: 'Aim and stroke' },
  chip: { title: 'Chip Calculator', gives: 'The Rule of 12' },
  approach: { title: 'Approach Caddy', gives: 'Club and power' },
  caddy: { title: 'AI Caddy', gives: 'For the odd shot' },
};

export function ToolTile({ tool }: { tool: Tool }): ReactElement {
  const { title, gives } = TILES[tool];
  const { isLargeType } = useViewport();
  const goTo = useGoTo();

  function open(): void {
    leaveSavedShot(tool);
    goTo(TOOL_ROUTES[tool]);
  }

  return (
    <Tappable
      label={`${title}. ${gives}`}
      style={[styles.tile, isLargeType && styles.wide]}
      onPress={open}
    >
      <Icon name={TOOL_ICONS[tool]} color={ink.pine} />
      <View aria-hidden style={styles.art}>
        <View style={StyleSheet.absoluteFill}>
          <ToolArt tool={tool} />
        </View>
      </View>
      <Type variant="control">{title}</Type>
      <Type variant="small">{gives}</Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 12,
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: ink.fringe,
    backgroundColor: ink.card,
  },
  wide: { flexBasis: '100%' },
  art: { flexGrow: 1, minHeight: 56, marginBottom: space.sm },
});
