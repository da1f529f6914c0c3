import { listFuelToCarry, type CarrySection, type LegCarry } from '@taperline/domain/nutrition';
import type { TimedLeg } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, ScreenBody, Text } from '@/components/common';
import { formatCheckpointName, formatLegName } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import { FuelPlanScreen, type FuelPlanBodyProps } from './FuelPlanScreen';
import { NoFuelMessage } from './NoFuelMessage';
import { ProductCountList } from './ProductCountList';

function LegGroup({ legs, carry }: { legs: readonly TimedLeg[]; carry: LegCarry }): ReactNode {
  const { t } = useTranslation();
  const { legIndex, counts, sections } = carry;
  const legStart = t(legIndex === 0 ? 'nutrition.start' : 'nutrition.carry.transition');
  const legEnd = t(
    legIndex < legs.length - 1 ? 'nutrition.carry.transition' : 'nutrition.carry.finish',
  );

  function formatSection({ fromName, toName }: CarrySection): string {
    return t('nutrition.carry.section', {
      from: fromName === null ? legStart : formatCheckpointName(fromName),
      to: toName === null ? legEnd : formatCheckpointName(toName),
    });
  }

  return (
    <RowGroup title={legs.length > 1 ? formatLegName(legs, legIndex) : undefined}>
      <ListRow
        title={t(legs.length > 1 ? 'nutrition.carry.wholeLeg' : 'nutrition.carry.wholeRace')}
        hint={<ProductCountList counts={counts} />}
      />
      {sections.map((section, index) => (
        <ListRow
          key={index}
          title={joinFacts(formatSection(section), formatMinutes(section.durationMin))}
          hint={<ProductCountList counts={section.counts} />}
        />
      ))}
    </RowGroup>
  );
}

function CarryList({ plan }: FuelPlanBodyProps): ReactNode {
  const { t } = useTranslation();
  const { legs, aidStations } = plan.fields;
  const legCarries = listFuelToCarry(plan);
  return (
    <ScreenBody>
      {legCarries.length === 0 ? (
        <NoFuelMessage plan={plan} icon="bag-handle-outline" message={t('nutrition.carry.empty')} />
      ) : (
        <Text tone="secondary">
          {t(
            aidStations.length > 0
              ? 'nutrition.carry.aidSupplies'
              : 'nutrition.carry.noAidStations',
          )}
        </Text>
      )}
      {legCarries.map((carry) => (
        <LegGroup key={carry.legIndex} legs={legs} carry={carry} />
      ))}
    </ScreenBody>
  );
}

export function FuelToCarryScreen({ route }: ScreenProps<'FuelToCarry'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FuelPlanScreen
      title={t('nutrition.carry.title')}
      raceId={route.params.raceId}
      Body={CarryList}
    />
  );
}
