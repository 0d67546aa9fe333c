import type { Venue } from '@fieldday/core';
import type { ReactNode } from 'react';
import { openDirections } from '@/platform/directions';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { SportList } from '@/ui/sports';
import { Text } from '@/ui/text';
import { toastError } from '@/ui/toast';

export function VenueSheet({
  venue,
  onCreate,
  onClose,
}: {
  venue: Venue;
  onCreate(): void;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={venue.name} onClose={onClose}>
      <Text color="quiet">{[venue.city, venue.country].filter(Boolean).join(', ')}</Text>
      <SportList sports={venue.sports} />
      <Row wrap>
        <Button
          icon="directions"
          label="Directions"
          onPress={() => openDirections(venue).catch(toastError)}
        />
        <Button
          kind="primary"
          icon="plus"
          label="Create event here"
          onPress={onCreate}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Sheet>
  );
}
