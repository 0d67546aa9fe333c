import { type ReactNode, useState } from 'react';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { ListRow, RowText } from './list';
import { Sheet } from './sheet';
import { type Colors, SPACE } from './tokens';

export interface MenuItem {
  icon: IconName;
  title: string;
  danger?: boolean;
  onPress(): void;
}

/** False entries are left out. */
export type MenuItems = (MenuItem | false | undefined)[];

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItems;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column style={{ marginHorizontal: -SPACE.l }}>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.title}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              >
                <Icon name={item.icon} color={item.danger ? 'danger' : 'quiet'} />
                <RowText title={item.title} />
              </ListRow>
            ),
        )}
      </Column>
    </Sheet>
  );
}

export function MenuButton({
  title,
  items,
  color = 'quiet',
}: {
  title: string;
  items: MenuItems;
  color?: keyof Colors;
}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-horizontal" label={title} color={color} onPress={() => setOpen(true)} />
      {open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
