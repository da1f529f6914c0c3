import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useMeasuredWidth } from '@/components/charts';
import { Column, Text, Touchable } from '@/components/common';
import { defineStyles, RADIUS, SPACE } from '@/theme';

export const ENTRY_HEIGHT = 58;
/** A narrower card omits `leading` to leave room for its text. */
const MIN_WIDTH_WITH_LEADING = 260;

interface EntryCardProps {
  leading: ReactNode;
  title: string;
  detail: string;
  isStruckThrough?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Controls beside the pressable area. */
  children?: ReactNode;
}

/** One workout, race or activity in a day's list. */
export function EntryCard({
  leading,
  title,
  detail,
  isStruckThrough,
  style,
  onPress,
  children,
}: EntryCardProps): ReactNode {
  const styles = useStyles();
  const [width, onLayout] = useMeasuredWidth();
  const isNarrow = width > 0 && width < MIN_WIDTH_WITH_LEADING;
  return (
    <View collapsable={false} style={[styles.card, style]} onLayout={onLayout}>
      <Touchable onPress={onPress} style={[styles.content, !children && styles.fullWidthContent]}>
        {!isNarrow && leading}
        <Column fill>
          <Text
            variant="strong"
            tone={isStruckThrough ? 'secondary' : 'default'}
            numberOfLines={2}
            style={isStruckThrough && styles.struckThrough}
          >
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        </Column>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    flexDirection: 'row',
    minHeight: ENTRY_HEIGHT,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  fullWidthContent: { paddingRight: SPACE.md },
  struckThrough: { textDecorationLine: 'line-through' },
}));
