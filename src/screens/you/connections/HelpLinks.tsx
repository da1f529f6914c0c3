import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, useAsyncAction } from '@/components/common';
import { getSupportUrl } from '@/config/supportUrl';

const WAHOO_ACCOUNT_URL = 'https://www.wahooligan.com/profile';

/** Wahoo's terms require a link to the athlete's account and a support contact. */
export function HelpLinks({ hasWahooConnection }: { hasWahooConnection: boolean }): ReactNode {
  const { t } = useTranslation();
  const [openUrl] = useAsyncAction((url: string) => openBrowserAsync(url));
  const supportUrl = getSupportUrl();
  if (!hasWahooConnection && !supportUrl) return null;
  return (
    <RowGroup>
      {hasWahooConnection && (
        <ListRow
          icon="open-outline"
          title={t('connections.wahooAccount')}
          onPress={() => openUrl(WAHOO_ACCOUNT_URL)}
        />
      )}
      {supportUrl ? (
        <ListRow
          icon="help-circle-outline"
          title={t('connections.support')}
          onPress={() => openUrl(supportUrl)}
        />
      ) : null}
    </RowGroup>
  );
}
