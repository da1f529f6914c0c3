import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tabs` switches between views. `choice` sets a value and is orange. */
  variant?: 'tabs' | 'choice';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'tabs',
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  const selectedTone = isTabs ? 'default' : 'onBrand';
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            aria-label={option.accessibilityLabel}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length < 3 && styles.wideSegment]}
          >
            {isSelected && <View style={[styles.indicator, styles[variant]]} />}
            <Text
              variant="label"
              tone={isSelected ? selectedTone : 'secondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const INDICATOR_INSET = 3;

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.input, backgroundColor: colors.track },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs },
  wideSegment: { paddingHorizontal: SPACE.md },
  indicator: {
    position: 'absolute',
    inset: INDICATOR_INSET,
    borderRadius: RADIUS.input - INDICATOR_INSET,
  },
  tabs: { backgroundColor: colors.raised },
  choice: { backgroundColor: colors.brand },
}));
