import { type ReactNode, useState } from 'react';
import { locateMe } from '@/data/my-location';
import { connectHealth } from '@/features/health';
import { healthStore } from '@/platform/health';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';

interface CardProps {
  icon: IconName;
  title: string;
  text: string;
  /** Asks the system, and says how that went. Absent where there is nothing to ask. */
  request: (() => Promise<string>) | undefined;
}

function PermissionCard({ icon, title, text, request }: CardProps): ReactNode {
  const colors = useColors();
  const [outcome, setOutcome] = useState<string>();
  const allow = useAction(async () => setOutcome(await request?.()));
  return (
    <Column
      gap="m"
      role="group"
      aria-label={title}
      style={{
        padding: SPACE.l,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.surface,
      }}
    >
      <Row gap="m">
        <Icon name={icon} size={28} />
        <RowText title={title} text={text} />
      </Row>
      {outcome && (
        <Text variant="smallStrong" role="status">
          {outcome}
        </Text>
      )}
      {request && !outcome && (
        <Row>
          <Button label="Allow" busy={allow.busy} onPress={allow.run} style={{ flex: 1 }} />
          <Button kind="plain" label="Skip" onPress={() => setOutcome('Skipped.')} style={{ flex: 1 }} />
        </Row>
      )}
    </Column>
  );
}

const HEALTH_OUTCOMES = {
  asked: 'Your choice is saved.',
  unasked: 'Not allowed.',
  refused: 'Not allowed.',
  unavailable: "It isn't available on this device.",
};

export function PermissionCards(): ReactNode {
  const store = healthStore;
  return (
    <>
      <PermissionCard
        icon="crosshairs-gps"
        title="Location"
        text="Opens the map where you are, and shows how far each game is."
        request={async () =>
          (await locateMe({ ask: true }))
            ? 'Allowed.'
            : 'Location is off. The map will open on your home city.'
        }
      />
      <PermissionCard
        icon="heart-pulse"
        title={store?.name ?? 'Health data'}
        text={
          store
            ? 'Lets Fieldday use your steps, distance, calories and workouts.'
            : 'A browser has no health store. The iPhone and Android apps ask for this.'
        }
        request={store && (async () => HEALTH_OUTCOMES[await connectHealth()])}
      />
    </>
  );
}
