import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

export function NotFoundScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Not found">
      <Empty
        icon="link-off"
        title="Nothing is at this address"
        text="The link may be mistyped, or cut short."
      >
        <Button
          kind="primary"
          label="Go to the start"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </Empty>
    </Screen>
  );
}
