import { useState, type ComponentProps, type ReactNode } from 'react';
import { IconButton } from './Button';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface MenuButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'label' | 'variant'
> {
  /** The sheet's title. It defaults to `label`. */
  title?: string;
  items: readonly MenuItem[];
}

export function MenuButton({ title, items, ...button }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...button} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet title={title ?? button.label} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
