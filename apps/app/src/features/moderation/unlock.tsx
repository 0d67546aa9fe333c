import { contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { CodeForm } from '@/features/codes';
import { Button } from '@/ui/button';
import { Body } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

const { queue, record } = contract.moderation;

/** Stands in for the reports until this device has given a code. */
export function Unlock(): ReactNode {
  const navigation = useNavigation();
  if (!useMe().data?.secondFactor)
    return (
      <Empty
        icon="shield-key"
        title="Moderating needs two-step sign-in"
        text="Reports hold private messages, so a password alone doesn't open them."
      >
        <Button kind="primary" label="Set it up" onPress={() => navigation.navigate('TwoStep')} />
      </Empty>
    );
  return (
    <Body>
      <Text>Enter a code to moderate on this device for the next 12 hours.</Text>
      <CodeForm
        onCode={(code) =>
          api(contract.auth.enterCode, { body: { code } }).then(() => refreshed(queue, record))
        }
      />
    </Body>
  );
}
