import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '@/components/caddy/disclosure';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { MenuLine } from '@/components/ui/menu-line';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { ink, space } from '@/constants/theme';
import { crashSink } from '@/lib/crash/reports';
import { deleteAllData } from '@/lib/data/lifecycle';
import { useProfile, type SettingsChange } from '@/lib/data/profile';

interface PrivacySettingsProps {
  onChange: (change: SettingsChange) => void;
}

export function PrivacySettings({ onChange }: PrivacySettingsProps): ReactElement {
  const { aiDisclosureAccepted, crashReports } = useProfile((profile) => profile.settings);
  const [isConfirming, setConfirming] = useState(false);

  async function deleteEverything(): Promise<void> {
    await deleteAllData();
    crashSink.reports = [];
  }

  return (
    <>
      <Section title="AI disclosure">
        <Disclosure />
        <MenuLine
          title="Allow AI questions"
          detail="While this is off, Ask checks with you first."
          isOn={aiDisclosureAccepted}
          onPress={() => onChange({ aiDisclosureAccepted: !aiDisclosureAccepted })}
        />
      </Section>

      <Section title="Your data">
        <Type>
          Everything you save lives on this phone only. There is no account and no backup.
        </Type>
        <View style={styles.rows}>
          <MenuLine
            title="Crash reports"
            detail="They hold none of your inputs. This version has nowhere to send them."
            isOn={crashReports}
            onPress={() => onChange({ crashReports: !crashReports })}
          />
          <MenuLine title="Delete all data" color={ink.error} onPress={() => setConfirming(true)} />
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
