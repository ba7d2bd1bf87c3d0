import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupRows } from '@/components/backup/backup-rows';
import { Disclosure } from '@/components/caddy/disclosure';
import { ListItem } from '@/components/ui/buttons/list-item';
import { DeleteSheet } from '@/components/ui/layout/delete-sheet';
import { Section } from '@/components/ui/layout/section';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { deleteSharedFiles } from '@/lib/backup/files';
import { crashSink } from '@/lib/crash/reports';
import { deleteAllData } from '@/lib/data/app-data';
import { useProfile, type SettingsChange } from '@/lib/data/profile';

interface PrivacySettingsProps {
  onChange: (change: SettingsChange) => void;
}

export function PrivacySettings({ onChange }: PrivacySettingsProps): ReactElement {
  const { aiDisclosureAccepted, crashReports } = useProfile((profile) => profile.settings);
  const [isConfirming, setConfirming] = useState(false);

  async function deleteEverything(): Promise<void> {
    await deleteAllData();
    deleteSharedFiles();
    crashSink.reports = [];
  }

  return (
    <>
      <Section title="AI disclosure">
        <Disclosure />
        <ListItem
          title="Allow AI questions"
          detail="While this is off, Ask checks with you first."
          isOn={aiDisclosureAccepted}
          onPress={() => onChange({ aiDisclosureAccepted: !aiDisclosureAccepted })}
        />
      </Section>

      <Section title="Your data">
        <AppText>
          Everything you save lives on this phone only. There is no account, so keep a backup for
          your next phone.
        </AppText>
        <View style={styles.rows}>
          <BackupRows />
          <ListItem
            title="Crash reports"
            detail="They hold none of your inputs. This version has nowhere to send them."
            isOn={crashReports}
            onPress={() => onChange({ crashReports: !crashReports })}
          />
          <ListItem
            title="Delete all data"
            color={colors.error}
            onPress={() => setConfirming(true)}
          />
        </View>
      </Section>

      {isConfirming && (
        <DeleteSheet
          title="Delete all data?"
          detail="This removes every saved read, your clubs, your calibration and your settings. It cannot be undone."
          onDelete={deleteEverything}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: -space.xs } });
