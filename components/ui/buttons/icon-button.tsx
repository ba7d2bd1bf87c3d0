import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/text/icon';

import { Tappable } from './tappable';

type IconButtonProps = Omit<ComponentProps<typeof Tappable>, 'children'> & { icon: IconName };

export function IconButton({ icon, style, ...tappable }: IconButtonProps): ReactElement {
  return (
    <Tappable style={[styles.centered, style]} {...tappable}>
      <Icon name={icon} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
