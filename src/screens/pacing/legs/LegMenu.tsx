import { MAX_LEG_COUNT } from '@taperline/domain/records';
import { FieldArray, type ArrayHelpers } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/common';

interface LegMenuProps {
  /** The form's list of legs. */
  name: string;
  legIndex: number;
  legCount: number;
  onClose: () => void;
}

export function LegMenu({ name, legIndex, legCount, onClose }: LegMenuProps): ReactNode {
  const { t } = useTranslation();

  function listItems({ swap, insert, remove }: ArrayHelpers): MenuItem[] {
    const items: (MenuItem | false)[] = [
      legIndex > 0 && {
        title: t('common.actions.moveUp'),
        icon: 'arrow-up',
        onPress: () => swap(legIndex, legIndex - 1),
      },
      legIndex < legCount - 1 && {
        title: t('common.actions.moveDown'),
        icon: 'arrow-down',
        onPress: () => swap(legIndex, legIndex + 1),
      },
      legCount < MAX_LEG_COUNT && {
        title: t('legs.menu.insert'),
        icon: 'add',
        onPress: () => insert(legIndex, { sport: 'run', km: null }),
      },
      legCount > 1 && {
        title: t('legs.menu.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => remove(legIndex),
      },
    ];
    return items.filter((item) => item !== false);
  }

  return (
    <FieldArray name={name}>
      {(helpers) => (
        <MenuSheet
          title={t('legs.menu.title', { number: legIndex + 1 })}
          items={listItems(helpers)}
          onClose={onClose}
        />
      )}
    </FieldArray>
  );
}
