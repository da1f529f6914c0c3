import { defineNumber, type EnduranceSport, type ZoneMetric } from '@taperline/domain/records';
import {
  findUnorderedBoundary,
  getMetricQuantity,
  listZoneBoundaries,
  ZONE_COUNT,
  type ZoneRange,
} from '@taperline/domain/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Row, Text } from '@/components/common';
import { FormSheet, QuantityField, useForm } from '@/components/forms';
import { useZoneWriter } from '@/hooks/useZoneWriter';

const BOUNDARY_INDEX_ROWS = [
  [0, 1],
  [2, 3],
  [4, 5],
];

/** The limits include the zones of every threshold that the profile accepts. */
function defineBoundary(sport: EnduranceSport, metric: ZoneMetric): yup.NumberSchema<number> {
  if (metric === 'hr') return defineNumber(30, 260);
  if (metric === 'power') return defineNumber(0, 2500);
  return sport === 'swim' ? defineNumber(400, 4200) : defineNumber(100, 1500);
}

function getInitialBoundaries(ranges: ZoneRange[] | null, metric: ZoneMetric): (number | null)[] {
  if (!ranges) return Array<null>(ZONE_COUNT + 1).fill(null);
  const boundaries = listZoneBoundaries(ranges, metric);
  return metric === 'pace' ? boundaries : boundaries.map(Math.round);
}

interface ZoneSheetProps {
  title: string;
  sport: EnduranceSport;
  metric: ZoneMetric;
  ranges: ZoneRange[] | null;
  onClose: () => void;
}

export function ZoneSheet({ title, sport, metric, ranges, onClose }: ZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveZones } = useZoneWriter(sport, metric);

  const boundariesSchema = yup
    .array(defineBoundary(sport, metric))
    .defined()
    .test('order', (boundaries, { path, createError }) => {
      const index = boundaries.every(Number.isFinite)
        ? findUnorderedBoundary(boundaries, metric)
        : -1;
      const message = t(metric === 'pace' ? 'zones.mustBeFaster' : 'zones.mustBeHigher', { index });
      return index === -1 || createError({ path: `${path}[${index}]`, message });
    });

  const form = useForm({
    schema: yup.object({ boundaries: boundariesSchema }),
    initialValues: { boundaries: getInitialBoundaries(ranges, metric) },
    onSubmit: ({ boundaries }) => saveZones(boundaries).then(onClose),
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <Text variant="caption" tone="secondary">
        {t('zones.editHint')}
      </Text>
      {BOUNDARY_INDEX_ROWS.map((indexes) => (
        <Row key={indexes.join()} gap="md" align="flex-start">
          {indexes.map((index) => (
            <QuantityField
              key={index}
              fill
              name={`boundaries[${index}]`}
              quantity={getMetricQuantity(sport, metric)}
              placeholder={metric === 'pace' ? t('forms.placeholders.minutes') : undefined}
              label={
                index < ZONE_COUNT
                  ? t('zones.start', { index: index + 1 })
                  : t('zones.end', { index })
              }
            />
          ))}
        </Row>
      ))}
    </FormSheet>
  );
}
