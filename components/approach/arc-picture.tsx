import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { GlidingPath } from '@/components/ui/gliding-path';
import { useGlide } from '@/components/ui/use-glide';
import { ink } from '@/constants/theme';
import { FLAG_HEIGHT, type ApproachSketch } from '@/lib/drawing/approach-sketch';
import { discPath, pathThrough, type Size } from '@/lib/drawing/geometry';

const BAR_HEIGHT = 8;
/** From the bars' baseline up to the foot of the ground. */
const GROUND_LIFT = 13;

/** The solid ground under a run of surface points. */
const groundUnder = (surface: number[], [, , , baseline = 0]: number[]): string => {
  'worklet';
  return `${pathThrough(surface)}V${baseline - GROUND_LIFT}H${surface[0]}z`;
};

const drawFairway = ({ fairway, bars }: ApproachSketch): string => {
  'worklet';
  return groundUnder(fairway, bars);
};

const drawGreen = ({ green, bars }: ApproachSketch): string => {
  'worklet';
  return groundUnder(green, bars);
};

const drawFlight = ({ flight }: ApproachSketch): string => {
  'worklet';
  return pathThrough(flight);
};

const drawRollAndFlag = ({ roll, pin: [x = 0, y = 0] }: ApproachSketch): string => {
  'worklet';
  return `${pathThrough(roll)}M${x} ${y}v${-FLAG_HEIGHT}l13 5l-13 5`;
};

const drawSpots = ({ flight, apex, roll }: ApproachSketch): string => {
  'worklet';
  return [flight, apex, roll].map(([x = 0, y = 0]) => discPath(x, y, 3.5)).join('');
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
  const pen = { glide, stroke: ink.pine, strokeWidth: 2 };

  return (
    <Svg width={width} height={height}>
      <GlidingPath glide={glide} draw={drawFairway} fill={ink.hairline} />
      <GlidingPath glide={glide} draw={drawGreen} fill={ink.fringe} />
      <GlidingPath {...pen} testID="arc" draw={drawFlight} strokeWidth={2.5} />
      <GlidingPath {...pen} testID="flag" draw={drawRollAndFlag} fill={ink.pine} />
      <GlidingPath {...pen} draw={drawSpots} fill={ink.card} />
      <GlidingPath {...pen} draw={drawRollBar} fill={ink.turf} strokeWidth={1} />
      <GlidingPath {...pen} draw={drawCarryBar} fill={ink.pine} strokeWidth={1} />
    </Svg>
  );
}
