import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

type IconProps = Pick<ComponentProps<typeof Feather>, 'name' | 'size' | 'color' | 'style'>;

/** Decoration: the control that holds it carries the label. */
export function Icon({ size = 18, color = colors.text, ...icon }: IconProps): ReactElement {
  return <Feather size={size} color={color} aria-hidden {...icon} />;
}
