import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { LiveRegion } from './live-region';

/** An answer that screen readers hear each time it changes. */
export function LiveAnswer(props: ViewProps & { spoken: string }): ReactElement {
  return <LiveRegion testID="answer" {...props} />;
}
