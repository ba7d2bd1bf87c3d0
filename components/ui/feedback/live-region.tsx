import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAnnouncement } from './use-announcement';

/** Content that screen readers hear as it changes. VoiceOver hears `spoken`, and the rest its text. */
export function LiveRegion({
  spoken,
  ...view
}: ViewProps & { spoken: string | undefined }): ReactElement {
  useAnnouncement(spoken);
  // Android would lift the children out of a collapsable view, and leave the region empty.
  return <View aria-live="polite" collapsable={false} {...view} />;
}
