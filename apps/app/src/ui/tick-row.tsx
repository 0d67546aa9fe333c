import type { ReactNode } from 'react';
import { Icon } from './icon';
import { RowText, useRowStyle } from './list';
import { Tap } from './tap';

export const TickMark = ({ checked }: { checked: boolean }): ReactNode => (
  <Icon
    name={checked ? 'check-circle' : 'checkbox-blank-circle-outline'}
    size={26}
    color={checked ? 'good' : 'edge'}
  />
);

interface Props {
  title: string;
  text?: string | undefined;
  checked: boolean;
  onChange(checked: boolean): void;
  role?: 'checkbox' | 'radio';
  /** Before the title. */
  children?: ReactNode;
}

/** A row of a list that is one large checkbox or radio button. */
export function TickRow({ title, text, checked, onChange, role = 'checkbox', children }: Props): ReactNode {
  return (
    <Tap
      role={role}
      aria-checked={checked}
      aria-label={role === 'radio' ? undefined : title}
      onPress={() => onChange(!checked)}
      style={useRowStyle()}
    >
      {children}
      <RowText title={title} text={text} />
      <TickMark checked={checked} />
    </Tap>
  );
}
