import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { TapShield } from '@/components/ui/buttons/tap-shield';
import { Notice } from '@/components/ui/feedback/notice';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { AppText } from '@/components/ui/text/app-text';
import { colors, COLUMN_WIDTH, space, TOUCH_SIZE } from '@/constants/theme';

import { FieldScroll } from './field-scroll';
import { Row } from './row';

interface SheetProps {
  title: string;
  actions: ReactNode;
  problem?: string;
  /** Set while closing would lose something typed, so a stray tap outside does nothing. */
  holdsOpen?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A question that rises from the bottom of the screen. It is open while it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, actions, problem, holdsOpen, onClose, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  useBackAction(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + space.md }]}
        >
          <FieldScroll>
            <AppText variant="figure" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            {children}
            <Notice tone="error" text={problem} />
          </FieldScroll>
          <Row style={styles.actions}>{actions}</Row>
          <IconButton icon="x" label="Close" style={styles.close} onPress={onClose} />
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.outside, { minHeight: top + space.sm }]}
          onPress={holdsOpen ? undefined : onClose}
        />
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for the keyboard's focus.
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingTop: 12,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.page,
  },
  title: { marginRight: TOUCH_SIZE },
  close: {
    position: 'absolute',
    top: 12,
    right: space.sm,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.page,
  },
  actions: { paddingHorizontal: space.md, paddingTop: space.sm, rowGap: space.sm },
});
