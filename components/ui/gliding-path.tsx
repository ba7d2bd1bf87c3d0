import type { ReactElement } from 'react';
import {
  createAnimatedComponent,
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import { G, Path, type GProps } from 'react-native-svg';

const AnimatedPath = createAnimatedComponent(Path);

interface GlidingPathProps<Shape> extends GProps {
  shape: DerivedValue<Shape>;
  /** A worklet that turns the shape into path data. */
  draw: (shape: Shape) => string;
}

/** An SVG path that is redrawn on every frame of a glide, without a React render. */
export function GlidingPath<Shape>(props: GlidingPathProps<Shape>): ReactElement {
  const { shape, draw, testID, fill = 'none', ...paint } = props;
  const animatedProps = useAnimatedProps(() => ({ d: draw(shape.get()) }));
  // The paint sits on a group, because every prop of an animated path is set again each frame.
  return (
    <G fill={fill} strokeLinecap="round" strokeLinejoin="round" {...paint}>
      <AnimatedPath testID={testID} animatedProps={animatedProps} />
    </G>
  );
}
