import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { GlidingPath } from '@/components/ui/pictures/gliding-path';
import { useGlide } from '@/components/ui/pictures/use-glide';
import { colors } from '@/constants/theme';
import { FLAG_HEIGHT, type ApproachSketch } from '@/lib/drawing/approach-sketch';
import { discPath, pathThrough, type Size } from '@/lib/drawing/geometry';

const TURF_DEPTH = 7;
const BAR_HEIGHT = 8;
/** From the bars' baseline up to the foot of the ground. */
const GROUND_LIFT = 12;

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

const drawRollAndFlag = ({ roll, pin: [x = 0, y = 0] }: ApproachSketch): string => {
  'worklet';
  return `${pathThrough(roll)}M${x} ${y}v${-FLAG_HEIGHT}l13 5l-13 5`;
};

/** The ball where it lies, and where it stops. */
const drawBalls = ({ flight, roll }: ApproachSketch): string => {
  'worklet';
  return [flight, roll.slice(2)].map(([x = 0, y = 0]) => discPath(x, y - 2, 3.5)).join('');
};

const drawCarryBar = ({ bars: [start = 0, landing = 0, , y = 0] }: ApproachSketch): string => {
  'worklet';
  return `M${start} ${y}H${landing}v${-BAR_HEIGHT}H${start}z`;
};

const drawRollBar = ({ bars: [, landing = 0, end = 0, y = 0] }: ApproachSketch): string => {
  'worklet';
  return `M${landing} ${y}H${end}v${-BAR_HEIGHT}H${landing}z`;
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
      <GlidingPath {...pen} testID="flag" draw={drawRollAndFlag} fill={colors.pine} />
      <GlidingPath {...pen} draw={drawBalls} fill={colors.card} />
      <GlidingPath {...pen} draw={drawRollBar} fill={colors.turf} strokeWidth={1} />
      <GlidingPath {...pen} draw={drawCarryBar} fill={colors.pine} strokeWidth={1} />
    </Svg>
  );
}
