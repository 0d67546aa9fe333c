import { type Club, contract, MAX_CLUB_MEMBERS } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { saveFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Body } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const POINTS: [IconName, string, string][] = [
  [
    'file-table-outline',
    'From Spond, TeamSnap or your own sheet',
    `Choose a CSV or Excel (.xlsx) file of up to ${MAX_CLUB_MEMBERS.toLocaleString('en')} people. Only names are required.`,
  ],
  [
    'eye',
    'Check it first',
    'You see every change before it is saved. Importing again updates people, and adds nobody twice.',
  ],
  [
    'email-outline',
    'New people are invited',
    "Each new address gets one invitation. A junior's goes to their guardian.",
  ],
];

export function StartView({ club }: { club: Club }): ReactNode {
  const save = useAction(async () =>
    saveFile('roster.csv', await api(contract.rosterFiles.export, { params: { id: club.id } })),
  );
  return (
    <Body>
      <Section title="Import">
        {club.readOnly ? (
          <Notice
            icon="lock"
            text="Importing needs the owner's Club plan, which has ended. You can still export."
          />
        ) : (
          <Column gap="l">
            {POINTS.map(([icon, title, text]) => (
              <Row key={title} gap="m" style={{ alignItems: 'flex-start' }}>
                <Icon name={icon} color="quiet" />
                <RowText title={title} text={text} />
              </Row>
            ))}
          </Column>
        )}
      </Section>
      <Section title="Export">
        <Text variant="small" color="quiet">
          Every member of {club.name}, with teams, guardians and emergency contacts. Keep it among staff. You
          can edit it and import it again.
        </Text>
        <Button icon="download" label="Export roster" busy={save.busy} onPress={save.run} />
      </Section>
    </Body>
  );
}
