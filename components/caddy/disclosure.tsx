import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/text/app-text';

export function Disclosure(): ReactElement {
  return (
    <>
      <AppText>
        Asking sends your shot to the caddy server, which passes it to an AI service: lie, terrain,
        wind speed, wind direction, elevation, pin position, distance and your notes.
      </AppText>
      <AppText>
        The model’s provider may keep it, so leave anything personal out of your notes. Your clubs,
        settings and saved reads are never sent, and no identifier is attached.
      </AppText>
    </>
  );
}
