import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSaveSheet } from '@/components/shot/save-sheet';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { Notice } from '@/components/ui/feedback/notice';
import { useAnnouncement } from '@/components/ui/feedback/use-announcement';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { cancelAsk } from '@/lib/data/consults';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { choiceWords, shotSummary } from '@/lib/words/caddy-words';

import { AdviceSections } from './advice-sections';
import { AskButton } from './ask-button';
import { ShotNumbers } from './shot-numbers';
import type { Asking, CaddyShot } from './use-asking';

const TITLES: Record<AiConsult['status'], string> = {
  draft: 'AI Caddy',
  pending: 'Asking',
  answered: 'Caddy says',
  failed: 'No answer',
};

interface ConsultPageProps {
  consult: AiConsult;
  shot: CaddyShot;
  asking: Asking;
}

/** A question that has been asked, and what came of it. All of it is read from the one record. */
export function ConsultPage({ consult, shot, asking }: ConsultPageProps): ReactElement {
  const { status } = consult;
  const units = useUnits();
  const { sheet, openSheet } = useSaveSheet(shot);
  const isUnstored = status === 'answered' && asking.problem !== undefined;

  function backToForm(): void {
    cancelAsk(consult.id);
    shot.send({ type: 'show', showsResult: false });
  }
  useBackAction(shot.isReopened ? null : backToForm);
  useAnnouncement(status === 'answered' ? `Caddy says: ${consult.setup}` : undefined);

  return (
    <ToolPage
      shot={shot}
      title={TITLES[status]}
      accessory={<Button look="compact" icon="sliders" label="Edit shot" onPress={backToForm} />}
      problem={asking.problem}
      actions={
        status !== 'pending' && (
          <>
            {status === 'answered' && !isUnstored && (
              <Button look="secondary" icon="edit-2" label="Note" onPress={openSheet} />
            )}
            <Button
              look={status === 'failed' || isUnstored ? 'secondary' : 'primary'}
              label="New shot"
              onPress={() => shot.send({ type: 'next' })}
            />
            {status === 'failed' && <AskButton label="Retry" onPress={asking.ask} />}
            {isUnstored && <Button label="Save" onPress={asking.save} />}
          </>
        )
      }
    >
      <AppText color={colors.second}>
        {dotted(
          shotSummary(consult, units),
          `pin ${choiceWords(consult.pinPosition).toLowerCase()}`,
        )}
      </AppText>
      {consult.notes !== '' && <AppText variant="small">“{consult.notes}”</AppText>}
      {consult.note !== '' && !shot.isReopened && (
        <AppText variant="small">Your note: {consult.note}</AppText>
      )}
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
        {status !== 'pending' && <Notice tone="error" text={consult.errorMessage ?? undefined} />}
        {status === 'answered' && <AdviceSections consult={consult} />}
      </View>
      {sheet}
    </ToolPage>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, gap: 12 },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
