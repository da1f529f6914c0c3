import { NUTRIENT_NAMES, type FuelPlan } from '@taperline/domain/nutrition';
import type { Nutrients, NutritionHour } from '@taperline/domain/records';
import { preventLineBreaks } from '@taperline/domain/text';
import { formatHoursAndMinutes } from '@taperline/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  ExpandButton,
  TableHeader,
  TableRow,
  Text,
  type TableColumn,
} from '@/components/common';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { formatNutrientValue, getNutrientUnit } from './formatting';
import { HourSheet } from './HourSheet';

/** A longer table starts collapsed, so that the packing list stays within reach. */
const MAX_EXPANDED_ROW_COUNT = 9;
const COLLAPSED_ROW_COUNT = 5;
const COLUMN_FLEX: Nutrients = { carbG: 1.05, fluidMl: 1.3, sodiumMg: 1.3, caffeineMg: 0.9 };

export function HourlyTable({
  plan,
  isEditable,
}: {
  plan: FuelPlan;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [selectedRow, setSelectedRow] = useState<NutritionHour | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { fields } = plan;
  const isCollapsible = fields.hourly.length > MAX_EXPANDED_ROW_COUNT;
  const rows =
    isCollapsible && !isExpanded ? fields.hourly.slice(0, COLLAPSED_ROW_COUNT) : fields.hourly;
  const editedHours = new Set(fields.hourEdits.map(({ hour }) => hour));

  const columns: TableColumn[] = [
    { title: t('nutrition.hourly.hour'), flex: 1.45 },
    ...NUTRIENT_NAMES.map((name) => ({
      title: t(`nutrition.hourly.columns.${name}`, {
        unit: preventLineBreaks(getNutrientUnit(name, units)),
      }),
      flex: COLUMN_FLEX[name],
    })),
  ];

  function formatHour(hour: number): string {
    if (hour === 0) return t('nutrition.hourly.before');
    if (hour * 60 <= fields.durationMin) return String(hour);
    return t('nutrition.hourly.until', { time: formatHoursAndMinutes(fields.durationMin) });
  }

  function formatAmounts(amounts: Nutrients): string[] {
    return NUTRIENT_NAMES.map((name) =>
      amounts[name] > 0 ? formatNutrientValue(name, amounts[name], units) : '–',
    );
  }

  return (
    <Card isFlush>
      <TableHeader columns={columns} />
      {rows.map((row) => (
        <TableRow
          key={row.hour}
          columns={columns}
          cells={[formatHour(row.hour), ...formatAmounts(row)]}
          variant={editedHours.has(row.hour) ? 'highlighted' : 'plain'}
          onPress={isEditable ? () => setSelectedRow(row) : undefined}
        />
      ))}
      {isCollapsible && (
        <ExpandButton
          label={t('nutrition.hourly.showAll')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      <TableRow
        variant="total"
        columns={columns}
        cells={[t('nutrition.hourly.target'), ...formatAmounts(plan.target)]}
      />
      <TableRow
        variant="total"
        columns={columns}
        cells={[t('nutrition.hourly.planned'), ...formatAmounts(plan.planned)]}
      />
      {isEditable && (
        <Text variant="micro" tone="secondary" style={styles.hint}>
          {t('nutrition.hourly.hint')}
        </Text>
      )}
      {selectedRow && (
        <HourSheet
          fields={fields}
          row={selectedRow}
          isEdited={editedHours.has(selectedRow.hour)}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
