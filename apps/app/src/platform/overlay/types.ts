import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** For Android's Back, and for Escape. */
  onClose(): void;
  /** Shows above any other that is open, without being part of it. Nothing can be opened from it. */
  topmost?: boolean | undefined;
  children: ReactNode;
}
