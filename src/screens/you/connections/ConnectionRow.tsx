import type { Connection } from '@taperline/domain/connections';
import type { Provider } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text, type IconName } from '@/components/common';
import { useToday } from '@/hooks';
import { describeStatus } from './formatting';

const PROVIDER_ICONS: Record<Provider, IconName> = {
  strava: 'pulse-outline',
  suunto: 'watch-outline',
  oura: 'moon-outline',
  wahoo: 'speedometer-outline',
};

interface ConnectionRowProps {
  connection: Connection;
  trailing?: ReactNode;
}

export function ConnectionRow({ connection, trailing }: ConnectionRowProps): ReactNode {
  const { t } = useTranslation();
  const status = describeStatus(connection, useToday());
  return (
    <ListRow
      icon={PROVIDER_ICONS[connection.provider]}
      title={t(`connections.providers.${connection.provider}`)}
      hint={
        <Text variant="caption" tone={status.tone} aria-live="polite">
          {status.text}
        </Text>
      }
      trailing={trailing}
    />
  );
}
