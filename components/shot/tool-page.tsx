import { useEffect, useRef, type ReactElement } from 'react';

import { useReturnTo } from '@/components/ui/hooks/use-navigate';
import type { Scroller } from '@/components/ui/layout/field-scroll';
import { Page, type PageProps } from '@/components/ui/layout/page';
import type { Tool } from '@/lib/data/records';
import type { OpenShot } from '@/lib/shot/use-shot';

import { ShotBanner } from './shot-banner';

export interface ShotProps<T extends Tool, Values> {
  shot: OpenShot<T, Values>;
}

/** A tool's form or result. It starts each shot from the top, and leads a record back to History. */
export function ToolPage<T extends Tool, Values>(
  props: PageProps & ShotProps<T, Values>,
): ReactElement {
  const { shot, children, ...page } = props;
  const { isReopened, record, setAside, showsResult, resetCount, send } = shot;
  const scroller: Scroller = useRef(null);
  const backToHistory = useReturnTo('History');

  useEffect(() => {
    if (resetCount > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [resetCount]);

  return (
    <Page {...page} scroller={scroller} onBack={isReopened ? backToHistory : undefined}>
      {setAside && (isReopened || !showsResult) && (
        <ShotBanner
          record={isReopened ? record : null}
          hasOwnShot={setAside.hasUnsavedEdits}
          onLeave={() => send({ type: isReopened ? 'next' : 'restore' })}
        />
      )}
      {children}
    </Page>
  );
}
