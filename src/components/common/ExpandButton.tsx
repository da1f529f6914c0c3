import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface ExpandButtonProps {
  /** Shown while the list is collapsed. */
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({ label, isExpanded, onChange }: ExpandButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="ghost"
      tone="brand"
      aria-expanded={isExpanded}
      label={isExpanded ? t('common.actions.showLess') : label}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
