import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GlidingPath } from '@/components/ui/pictures/gliding-path';
import { useGlide } from '@/components/ui/pictures/use-glide';
import { colors } from '@/constants/theme';
import { discPath, pathThrough, type Size } from '@/lib/drawing/geometry';
import type { PuttSketch } from '@/lib/drawing/putt-sketch';

const BALL_RADIUS = 6;
const CONTOURS = [0.3, 0.55, 0.8];

const drawStartLine = ({ line, aim }: PuttSketch): string => {
  'worklet';
  return pathThrough([...line.slice(0, 2), ...aim]);
};

const drawLine = ({ line }: PuttSketch): string => {
  'worklet';
  return pathThrough(line);
};

const drawMarks = ({ marks: [x1 = 0, y1 = 0, x2 = 0, y2 = 0] }: PuttSketch): string => {
  'worklet';
  return `M${x1 - 6} ${y1}h12M${x2 - 6} ${y2}h12`;
};

const drawCup = ({ cup: [x = 0, y = 0, radius = 0] }: PuttSketch): string => {
  'worklet';
  return discPath(x, y, radius);
};

const drawAim = ({ aim: [x = 0, y = 0] }: PuttSketch): string => {
  'worklet';
  return discPath(x, y, 5) + discPath(x, y, 1);
};

interface PuttPictureProps extends Size {
  sketch: PuttSketch;
  description: string;
}

/** The putt from overhead: ball, start line, path, segment marks, cup and aim spot. */
export function PuttPicture({
  sketch,
  description,
  width,
  height,
}: PuttPictureProps): ReactElement {
  const glide = useGlide(sketch);
  const [ballX = 0, ballY = 0] = sketch.line;
  const contours = CONTOURS.map((y) => `M0 ${y * height}q${width / 2} -14 ${width} 4`).join('');

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={height}>
        <Path d={contours} fill="none" stroke={colors.fringe} strokeOpacity={0.5} />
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
        <GlidingPath glide={glide} draw={drawMarks} stroke={colors.pine} strokeWidth={2} />
        <GlidingPath
          glide={glide}
          draw={drawCup}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={1.5}
        />
        <GlidingPath
          glide={glide}
          draw={drawAim}
          fill={colors.card}
          stroke={colors.pine}
          strokeWidth={2}
        />
        <Path d={discPath(ballX, ballY, BALL_RADIUS)} fill={colors.card} stroke={colors.second} />
      </Svg>
    </View>
  );
}
