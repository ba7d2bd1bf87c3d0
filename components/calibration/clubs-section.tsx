import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DeleteSheet } from '@/components/ui/delete-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MenuLine } from '@/components/ui/menu-line';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { useWrite } from '@/components/ui/use-write';
import { acceptStarterBag, deleteClub, useProfile, useUnits } from '@/lib/data/profile';
import { STARTER_BAG, type Club } from '@/lib/golf/bag';
import { LIMITS } from '@/lib/golf/ranges';
import { amount, dotted } from '@/lib/words/amounts';

import { ClubSheet } from './club-sheet';

export function ClubsSection(): ReactElement {
  const clubs = useProfile((profile) => profile.clubs);
  const units = useUnits();
  const { attempt, problem } = useWrite();
  const [editing, setEditing] = useState<{ club: Club | null } | null>(null);
  const [doomed, setDoomed] = useState<Club | null>(null);
  const carry = (club: Pick<Club, 'fullCarryYd'>): string =>
    amount(club.fullCarryYd, 'yards', units);

  return (
    <Section title="Clubs">
      {clubs.length === 0 && (
        <>
          <Type variant="small">
            Add your own carries, or start from a typical 15–20 handicap bag and adjust it:{' '}
            {STARTER_BAG.map(
              (club) => `${club.name}\u00A0${carry(club).replace(' ', '\u00A0')}`,
            ).join(', ')}
            .
          </Type>
          <Button
            look="secondary"
            label="Use the starter bag"
            onPress={() => attempt(acceptStarterBag)}
          />
          <Notice tone="error" text={problem} />
        </>
      )}

      <View>
        {clubs.map((club) => (
          <View key={club.id} style={styles.club}>
            <View style={styles.details}>
              <MenuLine
                title={club.name}
                detail={dotted(
                  carry(club),
                  club.chipNumber !== null && `chip number ${club.chipNumber}`,
                )}
                onPress={() => setEditing({ club })}
              />
            </View>
            <IconButton
              icon="trash-2"
              label={`Delete ${club.name}`}
              onPress={() => setDoomed(club)}
            />
          </View>
        ))}
      </View>

      {clubs.length < LIMITS.clubs ? (
        <Button
          look="secondary"
          icon="plus"
          label="Add a club"
          onPress={() => setEditing({ club: null })}
        />
      ) : (
        <Notice tone="info" text={`Your bag is full at ${LIMITS.clubs} clubs.`} />
      )}

      {editing && <ClubSheet club={editing.club} onClose={() => setEditing(null)} />}
      {doomed && (
        <DeleteSheet
          title="Delete this club?"
          detail={`${doomed.name} leaves your bag. Saved shots that name it stay as they are.`}
          onDelete={() => deleteClub(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  club: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
