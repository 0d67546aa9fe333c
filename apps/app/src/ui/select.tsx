import { type ReactNode, useState } from 'react';
import type { Options } from './choices';
import { PickerField } from './field';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { ListRow, RowText } from './list';
import { matching, SearchBar } from './search';
import { Sheet } from './sheet';
import { SPACE } from './tokens';

const SEARCH_FROM = 16;

interface Props<Value extends string> {
  label: string;
  icon: IconName;
  options: Options<Value>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
  invalid?: boolean;
}

/** One of more choices than fit as chips. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [typed, setTyped] = useState<string>();
  const all = Object.keys(options) as Value[];
  function choose(option: Value): void {
    setTyped(undefined);
    onChange(option);
  }
  return (
    <>
      <PickerField
        {...field}
        value={value === undefined ? undefined : options[value]}
        onPress={() => setTyped('')}
      />
      {typed !== undefined && (
        <Sheet title={field.label} onClose={() => setTyped(undefined)}>
          <Column style={{ marginHorizontal: -SPACE.l }}>
            {all.length > SEARCH_FROM && <SearchBar label="Search" value={typed} onChange={setTyped} />}
            {matching(all, typed, (option) => options[option]).map((option) => (
              <ListRow key={option} onPress={() => choose(option)} selected={option === value}>
                <RowText title={options[option]} />
                {option === value && <Icon name="check" />}
              </ListRow>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export const optionsOf = <Item extends { id: string }>(
  items: Item[],
  name: (item: Item) => string,
): Options<string> => Object.fromEntries(items.map((item) => [item.id, name(item)]));
