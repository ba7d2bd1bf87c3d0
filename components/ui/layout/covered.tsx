import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OUT_OF_REACH } from '@/components/ui/platform-props';

const IsCovered = createContext(false);

interface CoveredProps {
  /** The page in front, if any. */
  by: ReactElement | null | undefined;
  children: ReactNode;
}

/** A page that, once seen, stays built behind another, so that it comes back at once and as it was. */
export function Covered({ by, children }: CoveredProps): ReactElement {
  const isCovered = Boolean(by);
  const [hasBeenSeen, setSeen] = useState(!isCovered);
  if (!isCovered && !hasBeenSeen) setSeen(true);

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View collapsable={false} style={styles.behind} {...(isCovered && OUT_OF_REACH)}>
        <IsCovered value={isCovered}>{hasBeenSeen && children}</IsCovered>
      </View>
      {by && <View style={StyleSheet.absoluteFill}>{by}</View>}
    </>
  );
}

export function useIsCovered(): boolean {
  return use(IsCovered);
}

const styles = StyleSheet.create({ behind: { flex: 1 } });
