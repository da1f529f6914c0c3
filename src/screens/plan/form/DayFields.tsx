import { ISO_WEEKDAYS } from '@taperline/domain/dates';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '@/components/common';
import { FieldFrame, useFormField } from '@/components/forms';
import { formatWeekday } from '@/i18n/dates';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';
import type { PlanValues } from './planForm';

/** Seven labels share one row, so they cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.2;

interface WeekdayRowProps {
  label: string;
  role: 'checkbox' | 'radio';
  selectedDays: readonly number[];
  error: string | undefined;
  onPress: (day: number) => void;
}

function WeekdayRow({ label, role, selectedDays, error, onPress }: WeekdayRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} error={error}>
      <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} justify="center">
        {ISO_WEEKDAYS.map((day) => {
          const isSelected = selectedDays.includes(day);
          return (
            <Touchable
              key={day}
              role={role}
              aria-checked={isSelected}
              aria-label={formatWeekday(day, 'weekdayLong')}
              style={styles.target}
              onPress={() => onPress(day)}
            >
              <View
                style={[styles.day, { backgroundColor: isSelected ? colors.brand : colors.input }]}
              >
                <Text
                  variant="label"
                  tone={isSelected ? 'onBrand' : 'default'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {formatWeekday(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

/** The training days and the long-session day, which is kept among them. */
export function DayFields(): ReactNode {
  const { t } = useTranslation();
  const days = useFormField<number[]>('availableDays');
  const longDay = useFormField<number>('longSessionDay');
  const { setValues } = useFormikContext<PlanValues>();

  function setDays(availableDays: number[], longSessionDay: number): void {
    void setValues((values) => ({ ...values, availableDays, longSessionDay }));
  }

  function toggleDay(toggledDay: number): void {
    const nextDays = ISO_WEEKDAYS.filter(
      (day) => days.value.includes(day) !== (day === toggledDay),
    );
    const lastDay = nextDays.at(-1) ?? longDay.value;
    setDays(nextDays, nextDays.includes(longDay.value) ? longDay.value : lastDay);
  }

  function selectLongDay(selectedDay: number): void {
    setDays(
      ISO_WEEKDAYS.filter((day) => days.value.includes(day) || day === selectedDay),
      selectedDay,
    );
  }

  return (
    <>
      <WeekdayRow
        role="checkbox"
        label={t('plan.form.availableDays')}
        selectedDays={days.value}
        error={days.error}
        onPress={toggleDay}
      />
      <WeekdayRow
        role="radio"
        label={t('plan.form.longSessionDay')}
        selectedDays={[longDay.value]}
        error={longDay.error}
        onPress={selectLongDay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // On a 320 dp screen the row reaches into the gutters, so that each target keeps its size.
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  day: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
