import type { KeyboardEvent, ReactElement, SyntheticEvent, TouchEvent } from 'react';
import { View } from 'react-native';

import type { PressTargetProps } from './press-target-props';

/** public/index.html gives these their pressed look. */
const DATA_SET = { pressTarget: '' };
const TAP_SLOP = 10;

let touchedAt = { pageX: 0, pageY: 0 };

/**
 * The web's Pressable renders again for each hover, focus, press and release, and the answer waits
 * behind them. Here the browser draws the press, with no render at all.
 */
export function PressTarget(props: PressTargetProps): ReactElement {
  const { disabled, onPress, onPressIn, onPressOut, ...view } = props;
  function setPressed(event: SyntheticEvent): void {
    const isPressed = event.type === 'pointerdown';
    event.currentTarget.toggleAttribute('data-pressed', isPressed);
    (isPressed ? onPressIn : onPressOut)?.();
  }
  // A View takes these on the web, though React Native's types do not say so.
  const handlers: object = {
    dataSet: DATA_SET,
    onClick: onPress,
    onTouchStart: noteTouch,
    onTouchEnd: (event: TouchEvent) => pressOnLift(event, onPress),
    onKeyDown: clickByKey,
    onMouseDown: prevent,
    onContextMenu: prevent,
    onPointerDown: setPressed,
    onPointerUp: setPressed,
    onPointerLeave: setPressed,
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...view}
      {...(!disabled && handlers)}
    />
  );
}

function noteTouch(event: TouchEvent): void {
  touchedAt = positionOf(event);
}

function positionOf({ changedTouches }: TouchEvent): typeof touchedAt {
  const { pageX = 0, pageY = 0 } = changedTouches[0] ?? {};
  return { pageX, pageY };
}

/** A tap acts as the finger lifts, in place of the mouse events and the click that would follow. */
function pressOnLift(event: TouchEvent, onPress: PressTargetProps['onPress']): void {
  const { pageX, pageY } = positionOf(event);
  const hasMoved = Math.hypot(pageX - touchedAt.pageX, pageY - touchedAt.pageY) > TAP_SLOP;
  // A touch that scrolled, or stopped a fling, cannot be canceled.
  if (hasMoved || !event.cancelable) return;
  event.preventDefault();
  onPress({ nativeEvent: { pageX, pageY } });
}

function prevent(event: SyntheticEvent): void {
  event.preventDefault();
}

function clickByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}
