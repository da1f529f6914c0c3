import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  hint?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A sheet of actions that closes when one is pressed. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}): ReactNode {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={false} onPress={() => selectItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
