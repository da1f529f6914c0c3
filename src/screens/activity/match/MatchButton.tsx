import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Text, Touchable } from '@/components/common';
import { applyOpacity, defineStyles, RADIUS, SPACE } from '@/theme';

export function MatchButton({
  isMatched,
  onPress,
}: {
  isMatched: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = isMatched ? 'matched' : 'unmatched';
  return (
    <Touchable onPress={onPress} style={[styles.button, isMatched && styles.matched]}>
      {isMatched && <Icon name="checkmark-circle" tone="success" />}
      <Column>
        <Text variant="label" weight={700} tone={isMatched ? 'success' : 'default'}>
          {t(`activities.match.${state}`)}
        </Text>
        <Text variant="micro" tone="secondary">
          {t(`activities.match.${state}Hint`)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  matched: { backgroundColor: applyOpacity(colors.success, 0.1) },
}));
