import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, type MenuItem } from '@/components/common';
import { i18n } from '@/i18n';

const SOURCES = [
  { source: 'library', icon: 'library-outline' },
  { source: 'earlier', icon: 'time-outline' },
] as const;

export type TemplateSource = (typeof SOURCES)[number]['source'];

export function buildTemplateMenuItems(onSelect: (source: TemplateSource) => void): MenuItem[] {
  return SOURCES.map(({ source, icon }) => ({
    icon,
    title: i18n.t(`builder.templates.${source}.title`),
    hint: i18n.t(`builder.templates.${source}.hint`),
    onPress: () => onSelect(source),
  }));
}

export function TemplateSourceRows({
  onSelect,
}: {
  onSelect: (source: TemplateSource) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('builder.templates.startFrom')}>
      {buildTemplateMenuItems(onSelect).map((item) => (
        <ListRow key={item.title} {...item} />
      ))}
    </RowGroup>
  );
}
