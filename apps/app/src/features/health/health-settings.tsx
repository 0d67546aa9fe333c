import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { healthStore } from '@/platform/health';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { connectHealth, disconnectHealth, syncHealth, useHealth } from './sync';

export function HealthSettings(): ReactNode {
  const navigation = useNavigation();
  const state = useHealth((health) => health.state);
  const connect = useAction(connectHealth);
  const disconnect = useAction(disconnectHealth);
  const sync = useAction(() => syncHealth().then(() => toast("You're up to date.")));
  if (!healthStore || state === 'unavailable') {
    return (
      <Section title="Health and watches">
        <Text>
          The iPhone and Android apps sync steps and watch workouts through Apple Health and Health Connect.
        </Text>
        <Button
          icon="tray-arrow-down"
          label="Import your watch's files"
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
    );
  }
  return (
    <Section title={healthStore.name}>
      <Text>
        Steps, distance, calories and workouts come from there, those of your watch included. What you add by
        hand is saved there.
      </Text>
      {state === 'asked' && Platform.OS === 'android' && (
        <Text variant="small" color="quiet">
          Routes come along only if you allow them for Fieldday under Permissions.
        </Text>
      )}
      {state === 'asked' ? (
        <Row wrap>
          <Button icon="watch" label="Sync now" busy={sync.busy} onPress={sync.run} />
          <Button label="Permissions" onPress={healthStore.openSettings} />
          <Button kind="plain" label="Disconnect" onPress={disconnect.run} />
        </Row>
      ) : (
        <Button
          icon="heart-pulse"
          label="Connect"
          busy={connect.busy}
          onPress={state === 'refused' ? healthStore.openSettings : connect.run}
        />
      )}
    </Section>
  );
}
