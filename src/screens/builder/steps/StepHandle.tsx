import {
  duplicateStep,
  getSiblingPath,
  getStep,
  moveStep,
  removeStep,
  type StepPath,
} from '@taperline/domain/workouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/common';
import { DragHandle, type DragItem } from '@/components/drag';
import { formatStepId, parseStepId, type StepEditor } from './stepEditor';

const MOVES = [
  { offset: -1, name: 'moveUp', icon: 'arrow-up' },
  { offset: 1, name: 'moveDown', icon: 'arrow-down' },
] as const;

interface StepHandleProps {
  editor: StepEditor;
  path: StepPath;
  title: string;
  extraMenuItems?: readonly MenuItem[];
}

/** Dragging it reorders the step at `path`, and pressing it opens the step's menu. */
export function StepHandle({
  editor,
  path,
  title,
  extraMenuItems = [],
}: StepHandleProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { steps, setSteps } = editor;

  const dragItem: DragItem = {
    id: formatStepId(path),
    title,
    onDrop: (targetId) => setSteps(moveStep(steps, path, parseStepId(targetId))),
  };
  const moveItems = MOVES.flatMap(({ offset, name, icon }) => {
    const target = getSiblingPath(path, offset);
    if (!getStep(steps, target)) return [];
    return {
      title: t(`common.actions.${name}`),
      icon,
      onPress: () => setSteps(moveStep(steps, path, target)),
    };
  });
  const menuItems: MenuItem[] = [
    ...extraMenuItems,
    ...moveItems,
    {
      title: t('workouts.duplicate'),
      icon: 'copy-outline',
      onPress: () => setSteps(duplicateStep(steps, path)),
    },
    {
      title: t('common.actions.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setSteps(removeStep(steps, path)),
    },
  ];

  return (
    <>
      <DragHandle
        item={dragItem}
        label={t('workouts.optionsFor', { title })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={title} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
