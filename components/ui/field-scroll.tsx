import {
  createContext,
  use,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { space } from '@/constants/theme';

/** Room for a field's label above it. */
const LABEL_ROOM = 24;

export type FieldHandle = ComponentRef<typeof TextInput>;
export type Scroller = RefObject<ComponentRef<typeof ScrollView> | null>;

const FocusedField = createContext<(field: FieldHandle | null) => void>(() => {});

interface FieldScrollProps {
  scroller?: Scroller;
  children: ReactNode;
}

/** Scrolls a form, and brings the field being typed in back into view when the keyboard rises. */
export function FieldScroll({ scroller: lent, children }: FieldScrollProps): ReactElement {
  const own: Scroller = useRef(null);
  const scroller = lent ?? own;
  const content = useRef<ComponentRef<typeof View>>(null);
  const focused = useRef<FieldHandle | null>(null);

  function revealFocused(): void {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - LABEL_ROOM, animated: false }),
    );
  }

  function setFocused(field: FieldHandle | null): void {
    focused.current = field;
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      onLayout={revealFocused}
    >
      <View ref={content} collapsable={false} style={[styles.fill, styles.content]}>
        <FocusedField value={setFocused}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}

/** For a text input to say that it has the focus, or with null that it has lost it. */
export function useFocusReport(): (field: FieldHandle | null) => void {
  return use(FocusedField);
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: 12 },
});
