import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { GlidingPath } from '@/components/ui/pictures/gliding-path';
import { useGlide } from '@/components/ui/pictures/use-glide';
import { colors } from '@/constants/theme';
import { FLAG_HEIGHT, type ApproachSketch } from '@/lib/drawing/approach-sketch';
import { discPath, pathThrough, type Size } from '@/lib/drawing/geometry';

const TURF_DEPTH = 7;
const BAR_HEIGHT = 7;
/** From the bars' baseline up to the foot of the ground. */
const GROUND_LIFT = 12;

const barPath = (from: number, to: number, baseline: number): string => {
  'worklet';
  return `M${from} ${baseline}H${to}v${-BAR_HEIGHT}H${from}z`;
};

const drawGround = ({ fairway, green, bars: [, , , baseline = 0] }: ApproachSketch): string => {
  'worklet';
  return `${pathThrough([...fairway, ...green])}V${baseline - GROUND_LIFT}H0z`;
};

const drawGreen = ({ green }: ApproachSketch): string => {
  'worklet';
  const [frontX = 0, frontY = 0, levelX = 0, levelY = 0] = green;
  const underside = `v${TURF_DEPTH}L${levelX} ${levelY + TURF_DEPTH}L${frontX} ${frontY + TURF_DEPTH}`;
  return `${pathThrough(green)}${underside}z`;
};

const drawFlight = ({ flight }: ApproachSketch): string => {
  'worklet';
  return pathThrough(flight);
};

// Parts that share a paint share a path, because each path costs time on every frame.
const drawRollFlagAndCarryBar = ({ roll, pin, bars }: ApproachSketch): string => {
  'worklet';
  const [pinX = 0, pinY = 0] = pin;
  const [start = 0, landing = 0, , baseline = 0] = bars;
  const flag = `M${pinX} ${pinY}v${-FLAG_HEIGHT}l13 5l-13 5`;
  return pathThrough(roll) + flag + barPath(start, landing, baseline);
};

/** The ball where it lies and where it stops. */
const drawBallsAndRollBar = ({ flight, roll, bars }: ApproachSketch): string => {
  'worklet';
  const [, landing = 0, end = 0, baseline = 0] = bars;
  const balls = [flight, roll.slice(2)].map(([x = 0, y = 0]) => discPath(x, y - 2, 3.5));
  return balls.join('') + barPath(landing, end, baseline);
};

interface ArcPictureProps extends Size {
  sketch: ApproachSketch;
  /** While the flag is held, the picture keeps up with the finger instead of gliding. */
  isHeld: boolean;
}

/** The shot from the side, over its carry and roll bars. */
export function ArcPicture({ sketch, isHeld, width, height }: ArcPictureProps): ReactElement {
  const glide = useGlide(sketch, isHeld);
  const pen = { glide, stroke: colors.pine, strokeWidth: 2 };

  return (
    <Svg width={width} height={height}>
      <GlidingPath glide={glide} draw={drawGround} fill={colors.hairline} />
      <GlidingPath glide={glide} draw={drawGreen} fill={colors.fringe} />
      <GlidingPath {...pen} testID="arc" draw={drawFlight} strokeWidth={2.5} />
      <GlidingPath {...pen} testID="flag" draw={drawRollFlagAndCarryBar} fill={colors.pine} />
      <GlidingPath {...pen} draw={drawBallsAndRollBar} fill={colors.card} />
    </Svg>
  );
}
