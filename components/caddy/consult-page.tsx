import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EditingBar } from '@/components/records/editing-bar';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Type } from '@/components/ui/type';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useBackAction } from '@/components/ui/use-back-action';
import { ink, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { dotted } from '@/lib/words/amounts';
import { choiceWords, shotSummary } from '@/lib/words/caddy-words';

import { AdviceSections } from './advice-sections';
import { AskButton } from './ask-button';
import { ShotNumbers } from './shot-numbers';
import type { Consulting } from './use-consulting';

const TITLES: Record<AiConsult['status'], string> = {
  draft: 'AI Caddy',
  pending: 'Asking',
  answered: 'Caddy says',
  failed: 'No answer',
};

interface ConsultPageProps {
  consult: AiConsult;
  consulting: Consulting;
  onNewShot: () => void;
}

/** A question that has been asked, and what came of it. All of it is read from the one record. */
export function ConsultPage({ consult, consulting, onNewShot }: ConsultPageProps): ReactElement {
  const { isReopened, isBusy, problem, request, backToForm } = consulting;
  const { status } = consult;
  const units = useUnits();
  useBackAction(isReopened ? null : backToForm);
  useAnnouncement(status === 'answered' ? `Caddy says: ${consult.setup}` : undefined);

  return (
    <Page
      title={TITLES[status]}
      accessory={<Button look="compact" icon="sliders" label="Edit shot" onPress={backToForm} />}
      problem={problem}
      actions={
        status !== 'pending' && (
          <>
            <Button look="secondary" label="New shot" onPress={onNewShot} />
            {status === 'failed' ? (
              <AskButton label="Retry" disabled={isBusy} onPress={() => request('ask')} />
            ) : (
              <Button label="Save" disabled={isBusy} onPress={() => request('save')} />
            )}
          </>
        )
      }
    >
      <EditingBar record={isReopened ? consult : null} />
      <Type color={ink.second}>
        {dotted(
          shotSummary(consult, units),
          `pin ${choiceWords(consult.pinPosition).toLowerCase()}`,
        )}
      </Type>
      {consult.notes !== '' && <Type variant="small">“{consult.notes}”</Type>}
      <ShotNumbers shot={consult} bagClub={consult.bagClub} />

      <View aria-live="polite" style={styles.outcome}>
        {status === 'pending' && (
          <View style={styles.waiting}>
            <ActivityIndicator aria-label="Waiting for the caddy" size="large" color={ink.pine} />
            <Type variant="heading">Reading your shot…</Type>
            <Button look="compact" icon="x" label="Cancel" onPress={backToForm} />
          </View>
        )}
        {status === 'failed' && <Notice tone="error" text={consult.errorMessage ?? undefined} />}
        {status === 'answered' && <AdviceSections consult={consult} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, gap: 12 },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
