import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  Column,
  IconDisc,
  Row,
  Screen,
  ScreenBody,
  Text,
  TitleBar,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';

const TOPICS = [
  { name: 'contact', icon: 'mail-outline' },
  { name: 'health', icon: 'heart-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'connections', icon: 'watch-outline' },
  { name: 'control', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('privacy.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <Text tone="secondary">{t('privacy.intro')}</Text>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name}>
            <Row gap="md">
              <IconDisc name={icon} />
              <Column fill>
                <CardHeader title={t(`privacy.${name}.title`)} />
              </Column>
            </Row>
            <Text tone="secondary">{t(`privacy.${name}.text`)}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
