import type { ReactNode } from 'react';
import { defineStyles, SPACE } from '@/theme';
import { Column, Row } from './Stack';
import { Text, type TextProps } from './Text';

interface FigureProps extends Omit<TextProps, 'children'> {
  value: string;
  unit?: string;
}

/** A heavy number with a muted unit on its baseline. */
export function Figure({
  value,
  unit,
  variant = 'title',
  style,
  ...props
}: FigureProps): ReactNode {
  const isLarge = variant === 'hero' || variant === 'display';
  return (
    <Text
      variant={variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[isLarge && LARGE_STYLE, style]}
      {...props}
    >
      {value}
      {unit ? (
        <Text
          variant={isLarge ? 'section' : 'label'}
          weight={600}
          tone="secondary"
          style={UNIT_STYLE}
        >{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

// Negative letter spacing also follows the last digit, which would be clipped by that much.
const LARGE_STYLE = { paddingRight: 2 };

// On Android, a nested line height replaces that of the whole line and clips the figure.
const UNIT_STYLE = { lineHeight: undefined };

export interface LabelledFigure extends Pick<FigureProps, 'value' | 'unit' | 'tone'> {
  label: string;
}

/** Two to four labelled figures side by side, with dividers between them. */
export function FigureRow({
  figures,
  variant,
}: {
  figures: readonly LabelledFigure[];
  variant?: TextProps['variant'];
}): ReactNode {
  const styles = useStyles();
  const defaultVariant = figures.length > 3 ? 'section' : 'title';
  return (
    <Row align="stretch" style={styles.row}>
      {figures.map(({ label, ...figure }, index) => (
        <Column
          key={label}
          accessible
          align="center"
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Figure variant={variant ?? defaultVariant} {...figure} />
          <Text variant="micro" tone="secondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { marginHorizontal: -SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: SPACE.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.cardBorder },
}));
