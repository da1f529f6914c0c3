import { useState, type ReactNode } from 'react';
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

const MIN_FOUR_COLUMN_WIDTH = 300;

/** Two to four labelled figures with dividers between them. On a narrow phone, four form a grid. */
export function FigureRow({
  figures,
  variant,
}: {
  figures: readonly LabelledFigure[];
  variant?: TextProps['variant'];
}): ReactNode {
  const styles = useStyles();
  const [isNarrow, setIsNarrow] = useState(false);
  const isGrid = figures.length > 3 && isNarrow;
  const columnCount = isGrid ? 2 : figures.length;
  const defaultVariant = figures.length > 3 ? 'section' : 'title';
  return (
    <Row
      wrap={isGrid}
      align="stretch"
      style={styles.row}
      onLayout={({ nativeEvent: { layout } }) =>
        setIsNarrow(layout.width > 0 && layout.width < MIN_FOUR_COLUMN_WIDTH)
      }
    >
      {figures.map(({ label, ...figure }, index) => (
        <Column
          key={label}
          accessible
          align="center"
          style={[
            styles.cell,
            isGrid && styles.gridCell,
            index % columnCount > 0 && styles.divided,
          ]}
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
  row: { marginHorizontal: -SPACE.md, rowGap: SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: SPACE.xs },
  gridCell: { width: '50%' },
  divided: { borderLeftWidth: 1, borderColor: colors.cardBorder },
}));
