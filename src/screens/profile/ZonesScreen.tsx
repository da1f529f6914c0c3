import { ENDURANCE_SPORTS, type EnduranceSport } from '@taperline/domain/records';
import { METRICS_BY_SPORT } from '@taperline/domain/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenBody, SegmentedControl, TitleBar } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { ZoneCard } from './ZoneCard';

export function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactNode {
  const { t } = useTranslation();
  const [sport, setSport] = useState<EnduranceSport>('run');
  return (
    <Screen>
      <TitleBar title={t('zones.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <SegmentedControl
          label={t('zones.sport')}
          options={ENDURANCE_SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
          value={sport}
          onChange={setSport}
        />
        {METRICS_BY_SPORT[sport].map((metric) => (
          <ZoneCard key={metric} sport={sport} metric={metric} />
        ))}
        <Button
          variant="surface"
          label={t('zones.editThresholds')}
          onPress={() => navigation.navigate('Profile')}
        />
      </ScreenBody>
    </Screen>
  );
}
