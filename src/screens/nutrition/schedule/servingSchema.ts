import { isInWater, type RaceTimeline } from '@taperline/domain/nutrition';
import {
  defineInteger,
  MAX_MINUTES_BEFORE_START,
  productIdField,
  type FuelItem,
} from '@taperline/domain/records';
import { formatHoursAndMinutes } from '@taperline/domain/units';
import * as yup from 'yup';
import { i18n } from '@/i18n';

const baseSchema = yup.object({
  productId: productIdField,
  servingCount: defineInteger(1, 99),
  isBeforeStart: yup.boolean().defined(),
  hours: defineInteger(0, 999),
  minutes: defineInteger(0, 59),
});

type ServingValues = yup.InferType<typeof baseSchema>;

export function convertItemToValues(
  { minute, productId }: FuelItem,
  servingCount: number,
): ServingValues {
  const offsetMin = Math.abs(minute);
  return {
    productId,
    servingCount,
    isBeforeStart: minute < 0,
    hours: Math.floor(offsetMin / 60),
    minutes: offsetMin % 60,
  };
}

function getRaceMinute({ isBeforeStart, hours, minutes }: ServingValues): number {
  const offsetMin = hours * 60 + minutes;
  return isBeforeStart ? -offsetMin : offsetMin;
}

export function convertValuesToItems(values: ServingValues): FuelItem[] {
  const item = { productId: values.productId, minute: getRaceMinute(values) };
  return Array.from({ length: values.servingCount }, () => item);
}

function describeInvalidMinute(timeline: RaceTimeline, minute: number): string | null {
  if (minute < -MAX_MINUTES_BEFORE_START) {
    return i18n.t('nutrition.schedule.errors.tooEarly', { hours: MAX_MINUTES_BEFORE_START / 60 });
  }
  if (minute >= timeline.durationMin) {
    return i18n.t('nutrition.schedule.errors.afterFinish', {
      time: formatHoursAndMinutes(timeline.durationMin),
    });
  }
  return isInWater(timeline, minute) ? i18n.t('nutrition.schedule.errors.inWater') : null;
}

export function createServingSchema(timeline: RaceTimeline): typeof baseSchema {
  return baseSchema.test('validMinute', (values, { createError }) => {
    if (!baseSchema.isValidSync(values)) return true;
    const message = describeInvalidMinute(timeline, getRaceMinute(values));
    return message === null || createError({ path: 'minutes', message });
  });
}
