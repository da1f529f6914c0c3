import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/theme';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactNode {
  const layout: ViewStyle = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" style={[layout, style]} {...props} />;
}
