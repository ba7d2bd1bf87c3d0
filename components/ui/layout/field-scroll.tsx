import {
  createContext,
  use,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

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
  const focused = useRef<FieldHandle | null>(null);

  function revealFocused(): void {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    focused.current?.measureLayout(content, (_x, y) =>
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
      contentContainerStyle={styles.content}
      onLayout={revealFocused}
    >
      <FocusedField value={setFocused}>{children}</FocusedField>
    </ScrollView>
  );
}

/** For a text input to say that it has the focus, or with null that it has lost it. */
export function useFocusReport(): (field: FieldHandle | null) => void {
  return use(FocusedField);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm, gap: 12 },
});
