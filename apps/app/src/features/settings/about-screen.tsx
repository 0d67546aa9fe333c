import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { SERVER_URL } from '@/platform/server-url';
import { Section } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SettingsPage } from './settings-frame';

const CREDITS = {
  Towns: 'GeoNames (geonames.org), under CC BY 4.0.',
  Map: 'The bundled map is drawn from Natural Earth, in the public domain. Street maps are © OpenStreetMap contributors, OpenMapTiles and OpenFreeMap, or Apple on iOS.',
  Venues:
    'The starter list is model-written, and checked to lie near its towns. Others were saved by members, or imported from open data such as OpenStreetMap: each of those names its source.',
  'Type and icons': 'Saira, under the SIL Open Font License. Material Design Icons, under Apache 2.0.',
};

export function AboutScreen(): ReactNode {
  const me = useMe().data;
  return (
    <SettingsPage>
      <Body prose>
        <Section title="Version">
          <Text selectable>
            Fieldday {Constants.expoConfig?.version}, on {SERVER_URL}
          </Text>
        </Section>
        <Section title="Account id">
          <Text selectable>{me?.id}</Text>
        </Section>
        {Object.entries(CREDITS).map(([title, text]) => (
          <Section key={title} title={title}>
            <Text>{text}</Text>
          </Section>
        ))}
      </Body>
    </SettingsPage>
  );
}
