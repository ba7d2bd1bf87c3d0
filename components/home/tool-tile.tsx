import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/buttons/tappable';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { TOOL_ICONS } from '@/components/ui/text/tool-icons';
import { TOOL_ROUTES } from '@/constants/routes';
import { colors, CORNER, space } from '@/constants/theme';
import type { Tool } from '@/lib/data/records';
import { closeRecord } from '@/lib/shot/requests';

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
  const navigate = useNavigate();

  function open(): void {
    closeRecord(tool);
    navigate(TOOL_ROUTES[tool]);
  }

  return (
    <Tappable
      label={`${title}. ${gives}`}
      style={[styles.tile, isLargeType && styles.wide]}
      onPress={open}
    >
      <Icon name={TOOL_ICONS[tool]} color={colors.pine} />
      <View aria-hidden style={styles.art}>
        <View style={StyleSheet.absoluteFill}>
          <ToolArt tool={tool} />
        </View>
      </View>
      <AppText variant="control">{title}</AppText>
      <AppText variant="small">{gives}</AppText>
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
    borderColor: colors.fringe,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
  art: { flexGrow: 1, minHeight: 56, marginBottom: space.sm },
});
