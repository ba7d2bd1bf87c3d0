import type { ReactElement } from 'react';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import { G, Path, type GProps } from 'react-native-svg';

import { shapeBetween, type Coordinates, type Glide } from './use-glide';

const MovingPath = createAnimatedComponent(Path);

interface GlidingPathProps<Shape> extends GProps {
  glide: Glide<Shape>;
  /** A worklet that turns the shape into path data. */
  draw: (shape: Shape) => string;
}

/** An SVG path that is redrawn on every frame of a glide, without a React render. */
export function GlidingPath<Shape extends Coordinates>(
  props: GlidingPathProps<Shape>,
): ReactElement {
  const { glide, draw, testID, fill = 'none', ...paint } = props;
  const { ends, progress } = glide;
  // Each path blends for itself: a shared derived value would hold a new glide back a frame.
  const animatedProps = useAnimatedProps(() => ({
    d: draw(shapeBetween(ends.get(), progress.get())),
  }));
  // The paint sits on a group, because every prop of an animated path is set again each frame.
  return (
    <G fill={fill} strokeLinecap="round" strokeLinejoin="round" {...paint}>
      <MovingPath testID={testID} animatedProps={animatedProps} />
    </G>
  );
}
