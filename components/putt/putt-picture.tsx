import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GlidingPath } from '@/components/ui/pictures/gliding-path';
import { useGlide } from '@/components/ui/pictures/use-glide';
import { colors } from '@/constants/theme';
import { discPath, pathThrough, type Size } from '@/lib/drawing/geometry';
import type { PuttSketch } from '@/lib/drawing/putt-sketch';

export const BALL_RADIUS = 6;

type MovingParts = Pick<PuttSketch, 'line' | 'aim'>;

const drawStartLine = ({ line, aim }: MovingParts): string => {
  'worklet';
  return pathThrough([...line.slice(0, 2), ...aim]);
};

const drawLine = ({ line }: MovingParts): string => {
  'worklet';
  return pathThrough(line);
};

const drawAim = ({ aim: [x = 0, y = 0] }: MovingParts): string => {
  'worklet';
  return discPath(x, y, 5) + discPath(x, y, 1);
};

interface PuttPictureProps extends Size {
  sketch: PuttSketch;
  /** The segment to pick out from the others. */
  marked?: number;
  description: string;
}

/** The putt from overhead: each segment's fall, and the ball, start line, path, cup and aim spot. */
export function PuttPicture(props: PuttPictureProps): ReactElement {
  const { sketch, marked = -1, description, width, height } = props;
  const { line, aim, cup, bands } = sketch;
  const glide = useGlide(useMemo(() => ({ line, aim }), [line, aim]));

  const band = bands[marked];
  const mark = band && `M0 ${band.top}H${width}V${band.bottom}H0z`;
  const edges = bands.slice(1).map(({ bottom }) => `M0 ${bottom}H${width}`);
  const ground = [...edges, ...bands.map(({ arrows }) => arrows)].join('');
  const hole = discPath(cup.x, cup.y, cup.radius);
  const ball = discPath(line[0] ?? 0, line[1] ?? 0, BALL_RADIUS);

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={height}>
        {mark && <Path testID="marked-segment" d={mark} fill={colors.card} fillOpacity={0.6} />}
        <Path
          testID="ground"
          d={ground}
          fill="none"
          stroke={colors.pine}
          strokeOpacity={0.3}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <GlidingPath
          glide={glide}
          draw={drawStartLine}
          stroke={colors.text}
          strokeDasharray="3 5"
        />
        <GlidingPath
          testID="putt-line"
          glide={glide}
          draw={drawLine}
          stroke={colors.pine}
          strokeWidth={3}
        />
        <Path d={hole} fill={colors.text} stroke={colors.card} strokeWidth={1.5} />
        <GlidingPath
          glide={glide}
          draw={drawAim}
          fill={colors.card}
          stroke={colors.pine}
          strokeWidth={2}
        />
        <Path d={ball} fill={colors.card} stroke={colors.second} />
      </Svg>
    </View>
  );
}
