import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Tool } from '@/lib/data/records';
import { discPath } from '@/lib/drawing/geometry';

const flagAt = (x: number, y: number): string => `M${x} ${y}v-24l12 4.5-12 4.5`;

/** Each tool's subject in five layers, on a 120 by 100 plate. */
const ART: Record<Tool, Record<'turf' | 'guide' | 'line' | 'solid' | 'ball', string>> = {
  putt: {
    turf: 'M60 2c30 0 52 16 50 46S88 98 58 98 8 80 10 48 30 2 60 2z',
    guide: 'M56 84 82 22',
    line: 'M56 84Q70 50 54 24',
    solid: discPath(52, 21, 6),
    ball: discPath(56, 84, 4) + discPath(82, 22, 2.5),
  },
  chip: {
    turf: 'M34 72h82a4 4 0 0 1 0 8H34a4 4 0 0 1 0-8z',
    guide: 'M2 76h22',
    line: 'M10 68Q30 14 52 70q8-18 16 0h36',
    solid: flagAt(104, 70),
    ball: discPath(10, 68, 4),
  },
  approach: {
    turf: 'M80 84h36a4 4 0 0 1 0 8H80a4 4 0 0 1 0-8z',
    guide: 'M2 88h68',
    line: 'M8 80Q52-56 90 82h14',
    solid: flagAt(104, 82),
    ball: discPath(8, 80, 4),
  },
  caddy: {
    turf: 'M6 60c30 0 60 16 108 22v6a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z',
    guide: 'M20 54l-3-11M27 55l1-13M46 59l4-12M52 62l7-9',
    line: 'M52 18h30a6 6 0 1 0-6-7M40 27h58a7 7 0 1 0-7-8M60 36h22a6 6 0 1 1-6 7',
    solid: flagAt(102, 80),
    ball: discPath(37, 59, 4),
  },
};

export function ToolArt({ tool }: { tool: Tool }): ReactElement {
  const { turf, guide, line, solid, ball } = ART[tool];
  const pen = { stroke: colors.pine, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 100">
      <Path d={turf} fill={colors.turf} />
      <Path d={guide} {...pen} fill="none" strokeDasharray={tool === 'caddy' ? undefined : '2 4'} />
      <Path d={line} {...pen} fill="none" strokeWidth={2} />
      <Path d={solid} {...pen} fill={colors.pine} strokeWidth={1.5} />
      <Path d={ball} {...pen} fill={colors.card} strokeWidth={1.5} />
    </Svg>
  );
}
