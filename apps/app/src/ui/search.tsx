import { searchKey } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Input } from './field';
import { Column, Row } from './layout';
import { SPACE } from './tokens';

/** Those of which every typed word starts a word, whatever its case or accents. */
export function matching<Item>(items: Item[], typed: string, textOf: (item: Item) => string): Item[] {
  const words = searchKey(typed).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = ` ${searchKey(textOf(item))}`;
    return words.every((word) => text.includes(` ${word}`));
  });
}

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  /** Controls after it. */
  children?: ReactNode;
}

export function SearchBar({ label, value, onChange, children }: Props): ReactNode {
  return (
    <Row style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}>
      <Column fill>
        <Input
          label={label}
          placeholder="Search"
          icon="magnify"
          value={value}
          onChangeText={onChange}
          maxLength={100}
          autoCorrect={false}
        />
      </Column>
      {children}
    </Row>
  );
}
