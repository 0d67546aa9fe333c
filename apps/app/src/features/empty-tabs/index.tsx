import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

function EmptyTab({
  name,
  ...empty
}: {
  name: string;
  icon: IconName;
  title: string;
  text: string;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen tab title={name}>
      <Empty {...empty}>
        <Button
          kind="primary"
          icon="map"
          label="Find a game"
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </Empty>
    </Screen>
  );
}

export const MarketScreen = (): ReactNode => (
  <EmptyTab
    name="Market"
    icon="storefront"
    title="Nothing for sale here"
    text="This version of Fieldday has no buying or selling of gear."
  />
);
