import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EditingBar } from '@/components/records/editing-bar';
import { Button } from '@/components/ui/buttons/button';
import { Notice } from '@/components/ui/feedback/notice';
import { useAnnouncement } from '@/components/ui/feedback/use-announcement';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { Page } from '@/components/ui/layout/page';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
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
      <AppText color={colors.second}>
        {dotted(
          shotSummary(consult, units),
          `pin ${choiceWords(consult.pinPosition).toLowerCase()}`,
        )}
      </AppText>
      {consult.notes !== '' && <AppText variant="small">“{consult.notes}”</AppText>}
      <ShotNumbers shot={consult} bagClub={consult.bagClub} />

      <View aria-live="polite" style={styles.outcome}>
        {status === 'pending' && (
          <View style={styles.waiting}>
            <ActivityIndicator
              aria-label="Waiting for the caddy"
              size="large"
              color={colors.pine}
            />
            <AppText variant="heading">Reading your shot…</AppText>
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
