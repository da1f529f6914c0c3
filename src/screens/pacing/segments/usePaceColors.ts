import { useTheme } from '@/theme';

/** Climbs and slow segments are orange; descents and fast ones are blue. */
export function usePaceColors(): {
  slower: string;
  slowerText: string;
  faster: string;
  even: string;
} {
  const { colors } = useTheme();
  return {
    slower: colors.brandStroke,
    slowerText: colors.brandText,
    faster: colors.phases.base,
    even: colors.textSecondary,
  };
}
