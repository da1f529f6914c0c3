import { addCalendarMonths } from '@taperline/domain/dates';
import type { RaceFilter } from '@taperline/domain/races';
import { defineCalendarDate } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Chip, Row } from '@/components/common';
import { DateField, FormSheet, useForm } from '@/components/forms';
import { useToday } from '@/hooks';
import { SPACE } from '@/theme';

const SHORTCUT_MONTH_COUNTS = [3, 6];

type FilterRange = Pick<RaceFilter, 'from' | 'to'>;

interface DateRangeSheetProps {
  range: FilterRange;
  onChange: (range: FilterRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    schema: yup.object({
      from: defineCalendarDate().nullable(),
      to: defineCalendarDate()
        .nullable()
        .test(
          'order',
          t('races.finder.rangeReversed'),
          (to, { parent }) => !to || !parent.from || parent.from <= to,
        ),
    }),
    initialValues: { from: range.from ?? null, to: range.to ?? null },
    onSubmit: ({ from, to }) => applyRange({ from: from ?? undefined, to: to ?? undefined }),
  });

  function applyRange(nextRange: FilterRange): void {
    onChange(nextRange);
    onClose();
  }

  function applyNextMonths(monthCount: number): void {
    applyRange({ from: today, to: addCalendarMonths(today, monthCount) });
  }

  return (
    <FormSheet
      title={t('races.finder.dates')}
      form={form}
      submitLabel={t('races.finder.applyDates')}
      onClose={onClose}
    >
      <Row wrap style={{ columnGap: SPACE.sm }}>
        <Chip label={t('races.finder.upcoming')} onPress={() => applyRange({})} />
        {SHORTCUT_MONTH_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('races.finder.nextMonths', { count })}
            onPress={() => applyNextMonths(count)}
          />
        ))}
      </Row>
      <DateField isClearable name="from" label={t('races.finder.from')} />
      <DateField
        isClearable
        name="to"
        label={t('races.finder.to')}
        minDate={form.values.from ?? undefined}
      />
    </FormSheet>
  );
}
