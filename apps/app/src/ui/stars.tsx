import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { counted } from './measures';
import { Tap } from './tap';
import { SPACE } from './tokens';

const FIVE = [1, 2, 3, 4, 5];

export const Stars = ({ rating }: { rating: number }): ReactNode => (
  <Row accessible role="img" aria-label={`${rating} of 5 stars`} style={{ gap: 0 }}>
    {FIVE.map((star) => (
      <Icon key={star} name={star <= Math.round(rating) ? 'star' : 'star-outline'} size={16} color="accent" />
    ))}
  </Row>
);

export const StarsInput = ({
  label,
  value = 0,
  onChange,
}: {
  label: string;
  value: number | undefined;
  onChange(rating: number): void;
}): ReactNode => (
  <Row gap="xs" role="group" aria-label={`${label}: ${counted(value, 'star')}`}>
    {FIVE.map((star) => (
      <Tap
        key={star}
        aria-label={counted(star, 'star')}
        onPress={() => onChange(star)}
        style={{ padding: SPACE.xs }}
      >
        <Icon name={star <= value ? 'star' : 'star-outline'} size={40} color="accent" />
      </Tap>
    ))}
  </Row>
);
