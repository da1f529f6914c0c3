import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, type Option } from '@/components/common';
import { useFormField } from '@/components/forms';
import { SPACE } from '@/theme';

/** A scrolling row of common values for the field at `name`. */
export function PresetChips<Value>({
  name,
  presets,
}: {
  name: string;
  presets: readonly Option<Value>[];
}): ReactNode {
  const field = useFormField<Value>(name);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {presets.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === field.value}
          onPress={() => field.setValue(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE.gutter, marginVertical: -SPACE.xs },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
