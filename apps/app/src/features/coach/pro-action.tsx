import type { ComponentProps, ReactNode } from 'react';
import { usePlanAccess } from '@/features/billing';
import { Button } from '@/ui/button';
import { Footer } from '@/ui/screen';

/** A coach's main action, offered only while their plan runs. */
export function ProAction(button: ComponentProps<typeof Button>): ReactNode {
  if (usePlanAccess('pro') !== 'full') return null;
  return (
    <Footer>
      <Button kind="primary" {...button} />
    </Footer>
  );
}
