import type { Provider } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text, type IconName } from '@/components/common';
import type { StatusLabel } from './formatting';

const PROVIDER_ICONS: Record<Provider, IconName> = {
  strava: 'pulse-outline',
  suunto: 'watch-outline',
  oura: 'moon-outline',
  wahoo: 'speedometer-outline',
};

interface ConnectionRowProps {
  provider: Provider;
  status: StatusLabel;
  trailing?: ReactNode;
}

export function ConnectionRow({ provider, status, trailing }: ConnectionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={PROVIDER_ICONS[provider]}
      title={t(`connections.providers.${provider}`)}
      hint={
        <Text variant="caption" tone={status.tone} aria-live="polite">
          {status.text}
        </Text>
      }
      trailing={trailing}
    />
  );
}
