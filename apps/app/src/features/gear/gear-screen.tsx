import { contract, type Gear, type GearKind, SPORT_NAMES } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList, useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { type IconName, IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ActionRow, List, type ListSource, RowText } from '@/ui/list';
import { counted, spoken } from '@/ui/measures';
import { Tag } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { Footer, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';
import { GearForm } from './gear-form';

const ICONS: Record<GearKind, IconName> = { shoes: 'shoe-sneaker', bike: 'bike', other: 'toolbox-outline' };

export const useGear = (): ListSource<Gear> => useList(contract.gear.list, {}, KEPT);

function SaleButton({ item: { id, name, sold } }: { item: Gear }): ReactNode {
  const navigation = useNavigation();
  const listing = useRead(contract.listings.ofGear, {}).data?.items.find(({ gearId }) => gearId === id);
  if (sold) return null;
  return listing ? (
    <Button
      kind="plain"
      label="Listing"
      aria-label={`Listing of ${name}`}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
    />
  ) : (
    <Button
      kind="plain"
      label="Sell"
      aria-label={`Sell ${name}`}
      onPress={() => navigation.navigate('NewListing', { gear: id })}
    />
  );
}

function GearRow({ item, onPress }: { item: Gear; onPress(): void }): ReactNode {
  const format = useFormat();
  const { danger } = useColors();
  const { name, distanceM, wearLimitM, retired, sold, inherited, defaultFor } = item;
  const isWorn = !retired && wearLimitM !== null && distanceM >= wearLimitM;
  const defaults = retired ? '' : defaultFor.map((sport) => SPORT_NAMES[sport].toLowerCase()).join(', ');
  return (
    <ActionRow onPress={onPress} actions={<SaleButton item={item} />}>
      <IconTile name={ICONS[item.kind]} size={48} />
      <Column fill gap="s">
        <Row>
          <RowText
            title={name}
            text={
              counted(item.activityCount, 'activity', 'activities') +
              (inherited ? ' · bought with its history' : '') +
              (defaults && ` · default for ${defaults}`)
            }
          />
          {(retired || isWorn) && (
            <Tag tone={isWorn ? 'danger' : 'info'} label={isWorn ? 'Check it' : sold ? 'Sold' : 'Retired'} />
          )}
        </Row>
        {!retired && wearLimitM ? (
          <ProgressBar
            label={`Wear of ${name}`}
            share={distanceM / wearLimitM}
            color={isWorn ? danger : undefined}
          />
        ) : null}
        <Text variant="smallStrong">
          {spoken(format.length(distanceM))}
          {!retired && wearLimitM ? ` of ${spoken(format.length(wearLimitM))}` : ''}
        </Text>
      </Column>
    </ActionRow>
  );
}

export function GearScreen(): ReactNode {
  const [editing, setEditing] = useState<{ item?: Gear }>();
  return (
    <Screen title="Gear">
      <List
        reading
        source={useGear()}
        row={(item) => <GearRow item={item} onPress={() => setEditing({ item })} />}
        empty={
          <Empty
            icon="shoe-sneaker"
            title="No gear yet"
            text="Add your shoes and bikes. They collect distance, and remind you when they're worn."
          />
        }
      />
      <Footer>
        <Button kind="primary" icon="plus" label="Add gear" onPress={() => setEditing({})} />
      </Footer>
      {editing && <GearForm item={editing.item} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
