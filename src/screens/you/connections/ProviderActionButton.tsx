import type { Provider } from '@taperline/domain/records';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { useProviderAction, type ProviderAction } from '@/hooks/useConnections';

interface ProviderActionButtonProps extends Partial<ComponentProps<typeof Button>> {
  provider: Provider;
  action: ProviderAction;
}

export function ProviderActionButton({
  provider,
  action,
  ...props
}: ProviderActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const [runAction, isRunning] = useProviderAction(provider);
  const providerName = t(`connections.providers.${provider}`);
  return (
    <Button
      label={t(`connections.actions.${action}`)}
      aria-label={t(`connections.actionNames.${action}`, { provider: providerName })}
      variant={action === 'reconnect' ? 'brand' : 'surface'}
      isBusy={isRunning}
      onPress={() => runAction(action)}
      {...props}
    />
  );
}
