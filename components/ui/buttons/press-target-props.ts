import type { ViewProps } from 'react-native';

export interface PressEvent {
  /** A keyboard or a screen reader presses from no position. */
  nativeEvent: { pageX?: number; pageY?: number };
}

export interface PressTargetProps extends ViewProps {
  disabled?: boolean;
  onPress: (event: PressEvent) => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
}
