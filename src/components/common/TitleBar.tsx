import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE, type TextVariant } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: string;
  /** Actions at the end of the bar. */
  children?: ReactNode;
}

/** A narrow screen gets a smaller title, so that the bar's actions stay on its line. */
function getTitleVariant(barWidth: number): TextVariant {
  if (barWidth < 350) return 'title';
  return barWidth < 380 ? 'headline' : 'display';
}

/** The header of a tab's root. */
export function LargeTitleBar({ title, subtitle, children }: TitleProps): ReactNode {
  const [barWidth, setBarWidth] = useState(Infinity);
  return (
    <Row
      wrap
      gap="sm"
      justify="space-between"
      style={styles.largeBar}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <Row gap="sm" align="baseline">
        <Text variant={getTitleVariant(barWidth)} weight={900} role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text weight={600} tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Row>
      <Row gap="sm">{children}</Row>
    </Row>
  );
}

/** The header of a pushed screen. */
export function TitleBar({
  title,
  subtitle,
  onBack,
  children,
}: TitleProps & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={() => onBack()} />
      <Column fill>
        <Text
          variant={subtitle ? 'section' : 'title'}
          weight={700}
          align="center"
          role="heading"
          numberOfLines={1}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeBar: { minHeight: 60, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  bar: { minHeight: 56, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
