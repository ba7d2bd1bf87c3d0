import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { Notice } from '@/components/ui/feedback/notice';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';

import { FieldScroll, type Scroller } from './field-scroll';
import { Row } from './row';
import { useViewport } from './use-viewport';

/** The header, the actions and the tab bar, for the frame before the body is measured. */
const CHROME_HEIGHT = 181;

const BodyHeight = createContext(0);

export interface PageProps {
  title: string;
  onBack?: () => void;
  /** Beside the title. */
  accessory?: ReactNode;
  /** Stays in view while the rest scrolls. */
  pinned?: ReactNode;
  /** Buttons within the thumb's reach. */
  actions?: ReactNode;
  /** A failure, shown where it cannot scroll out of sight. */
  problem?: string;
  /** The children scroll themselves. */
  isList?: boolean;
  scroller?: Scroller;
  children: ReactNode;
}

export function Page(props: PageProps): ReactElement {
  const { title, onBack, accessory, pinned, actions, problem, isList, scroller, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const { isLargeType } = useViewport();
  const [bodyHeight, setBodyHeight] = useState(
    () => Dimensions.get('window').height - top - bottom - CHROME_HEIGHT,
  );

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <Row style={[styles.header, { marginTop: top }]}>
        <View style={styles.lead}>
          {onBack && (
            <IconButton label="Back" icon="arrow-left" style={styles.back} onPress={onBack} />
          )}
          <AppText variant="title" role="heading" aria-level={1}>
            {title}
          </AppText>
        </View>
        {accessory}
      </Row>

      <View
        style={styles.body}
        onLayout={({ nativeEvent: { layout } }) => {
          // A tab that is out of sight measures zero.
          if (layout.height > 0) setBodyHeight(layout.height);
        }}
      >
        <BodyHeight value={bodyHeight}>
          {pinned && !isLargeType && (
            <ScrollView
              style={styles.pinned}
              contentContainerStyle={styles.pinnedContent}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {pinned}
            </ScrollView>
          )}
          {isList ? (
            children
          ) : (
            <FieldScroll scroller={scroller}>
              {isLargeType && pinned}
              {children}
            </FieldScroll>
          )}
        </BodyHeight>
      </View>

      {(problem || actions) && (
        <View style={styles.foot}>
          <Notice tone="error" text={problem} />
          {actions && <Row style={styles.actions}>{actions}</Row>}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The height between the header and the actions. It shrinks while the keyboard is up. */
export function useBodyHeight(): number {
  return use(BodyHeight);
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 56,
    alignContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  lead: { flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -12 },
  body: { flex: 1 },
  pinned: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '72%',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  pinnedContent: { paddingHorizontal: space.md, paddingBottom: space.sm, gap: space.sm },
  foot: {
    borderTopWidth: 1,
    borderColor: colors.hairline,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  actions: { rowGap: space.sm },
});
