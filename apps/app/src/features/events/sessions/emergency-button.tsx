import type { SessionAnswer } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { numberToDial } from './dialling';

export function EmergencyButton({ person: { name, emergency } }: { person: SessionAnswer }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!emergency) return null;
  const title = `Emergency contact of ${name}`;
  const number = numberToDial(emergency.phone);
  return (
    <>
      <IconButton icon="phone-outline" color="quiet" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column>
            {emergency.name ? <Text color="quiet">{emergency.name}</Text> : null}
            <Text variant="title" selectable>
              {emergency.phone}
            </Text>
          </Column>
          {number ? (
            <Button
              kind="primary"
              icon="phone-outline"
              label="Call"
              onPress={() =>
                Linking.openURL(`tel:${number}`).catch(() => toast("This device can't make calls."))
              }
            />
          ) : null}
        </Sheet>
      )}
    </>
  );
}
