import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSaveSheet } from '@/components/shot/save-sheet';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { LiveRegion } from '@/components/ui/feedback/live-region';
import { Notice } from '@/components/ui/feedback/notice';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { cancelAsk } from '@/lib/data/consults';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult, Unsaved } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { adviceFor } from '@/lib/words/advice-words';
import { choiceWords, shotSummary } from '@/lib/words/caddy-words';

import { AdviceSections } from './advice-sections';
import { AskButton } from './ask-button';
import { ShotNumbers } from './shot-numbers';
import type { Asking, CaddyShot } from './use-asking';

const TITLES: Record<AiConsult['status'], string> = {
  draft: 'Rulebook',
  pending: 'Asking',
  answered: 'Caddy says',
  failed: 'Rulebook',
};

interface ConsultPageProps {
  consult: Unsaved<AiConsult>;
  shot: CaddyShot;
  asking: Asking;
}

/** The advice for a shot: the caddy's answer, or the rulebook's until there is one. */
export function ConsultPage({ consult, shot, asking }: ConsultPageProps): ReactElement {
  const { status, errorMessage } = consult;
  const { record } = shot;
  const units = useUnits();
  const { sheet, openSheet } = useSaveSheet(shot);
  const advice = status === 'pending' ? null : adviceFor(consult, units);
  const kept = status === 'answered' ? '\nThis is the earlier answer.' : '';

  function backToForm(): void {
    if (record) cancelAsk(record.id);
    shot.send({ type: 'show', showsResult: false });
  }
  useBackAction(shot.isReopened ? null : backToForm);

  return (
    <ToolPage
      shot={shot}
      title={TITLES[status]}
      accessory={<Button look="compact" icon="sliders" label="Edit shot" onPress={backToForm} />}
      problem={asking.problem}
      actions={advice && <Actions status={status} shot={shot} asking={asking} />}
    >
      <ShotNumbers shot={consult} bagClub={consult.bagClub} />

      <LiveRegion
        spoken={advice ? `${TITLES[status]}: ${advice.club || advice.setup}` : undefined}
        style={advice ? styles.advice : styles.waiting}
      >
        {advice ? (
          <>
            <Notice tone="error" text={errorMessage ? errorMessage + kept : undefined} />
            <AdviceSections advice={advice} />
          </>
        ) : (
          <>
            <ActivityIndicator
              aria-label="Waiting for the caddy"
              size="large"
              color={colors.pine}
            />
            <AppText variant="heading">Reading your shot…</AppText>
            <Button look="compact" icon="x" label="Cancel" onPress={backToForm} />
          </>
        )}
      </LiveRegion>

      <View style={styles.about}>
        <AppText variant="small">
          {dotted(
            shotSummary(consult, units),
            `pin ${choiceWords(consult.pinPosition).toLowerCase()}`,
          )}
        </AppText>
        {consult.notes !== '' && <AppText variant="small">“{consult.notes}”</AppText>}
        {advice?.model ? (
          <AppText variant="small">
            {status === 'answered'
              ? `Answered by ${advice.model}`
              : 'From the rulebook on this phone, not from AI'}
          </AppText>
        ) : null}
        {record?.note && !shot.isReopened ? (
          <AppText variant="small">Your note: {record.note}</AppText>
        ) : null}
        {advice && (
          <Button look="link" icon="edit-2" label={record ? 'Note' : 'Save'} onPress={openSheet} />
        )}
      </View>
      {sheet}
    </ToolPage>
  );
}

/** The main button is whatever is still to do: ask, store the answer, or move on. */
function Actions(
  props: Pick<AiConsult, 'status'> & Omit<ConsultPageProps, 'consult'>,
): ReactElement {
  const { status, shot, asking } = props;
  const next = (): void => shot.send({ type: 'next' });

  if (status === 'answered' && !asking.problem) {
    return (
      <>
        <AskButton look="secondary" label="Ask again" onPress={asking.ask} />
        <Button label="New shot" onPress={next} />
      </>
    );
  }
  return (
    <>
      <Button look="secondary" label="New shot" onPress={next} />
      {status === 'answered' ? (
        <Button label="Save" onPress={asking.save} />
      ) : (
        <AskButton label={status === 'failed' ? 'Retry' : 'Ask'} onPress={asking.ask} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  advice: { gap: 12, paddingTop: 10, borderTopWidth: 1, borderColor: colors.hairline },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  about: { gap: space.xs },
});
