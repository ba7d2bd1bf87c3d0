import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { DISPLAY_TYPE, colors, serif } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
  /** With role="heading". React Native's types leave it out, and only the web reads it. */
  'aria-level'?: 1 | 2;
}

/** All of the app's text. */
export function AppText({ variant = 'body', color, style, ...text }: AppTextProps): ReactElement {
  const isDisplay = styles[variant].fontSize >= DISPLAY_TYPE.fromSize;
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? DISPLAY_TYPE.maxScale : undefined}
      style={[styles[variant], color !== undefined && { color }, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  hero: { fontFamily: serif.bold, fontSize: 46, lineHeight: 54, color: colors.pine },
  answer: { fontFamily: serif.bold, fontSize: 34, lineHeight: 40, color: colors.pine },
  title: { fontFamily: serif.bold, fontSize: 26, lineHeight: 32, color: colors.text },
  figure: { fontFamily: serif.bold, fontSize: 24, lineHeight: 30, color: colors.text },
  heading: { fontFamily: serif.medium, fontSize: 18, lineHeight: 24, color: colors.text },
  control: { fontFamily: serif.medium, fontSize: 16, lineHeight: 22, color: colors.text },
  link: { fontFamily: serif.medium, fontSize: 15, lineHeight: 20, color: colors.pine },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  small: { fontSize: 14, lineHeight: 19, color: colors.second },
  fine: { fontSize: 12, lineHeight: 15, color: colors.second },
  caption: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.caption,
  },
});
