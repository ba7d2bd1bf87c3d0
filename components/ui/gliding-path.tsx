import type { ReactElement } from 'react';
import {
  createAnimatedComponent,
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = createAnimatedComponent(Path);

interface GlidingPathProps<Shape> extends PathProps {
  shape: DerivedValue<Shape>;
  /** A worklet that turns the shape into path data. */
  draw: (shape: Shape) => string;
}

/** An SVG path that is redrawn on every frame of a glide, without a React render. */
export function GlidingPath<Shape>(props: GlidingPathProps<Shape>): ReactElement {
  const { shape, draw, fill = 'none', ...path } = props;
  const animatedProps = useAnimatedProps(() => ({ d: draw(shape.get()) }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={fill}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...path}
    />
  );
}
