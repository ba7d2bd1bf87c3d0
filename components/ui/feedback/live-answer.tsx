import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAnnouncement } from './use-announcement';

/** An answer that screen readers hear each time it changes. */
export function LiveAnswer({ spoken, ...view }: ViewProps & { spoken: string }): ReactElement {
  useAnnouncement(spoken);
  return <View aria-live="polite" testID="answer" {...view} />;
}
