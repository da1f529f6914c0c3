import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { applyOpacity, defineStyles, SPACE } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn {
  title: string;
  /** The column's share of the width. It defaults to 1. */
  flex?: number;
  /** It defaults to `left` for the first column and `right` for the others. */
  align?: 'left' | 'right';
}

/** Larger text would not fit the columns of a 320 dp screen. */
const MAX_FONT_SCALE = 1.2;

function getAlignment({ align }: TableColumn, columnIndex: number): 'left' | 'right' {
  return align ?? (columnIndex === 0 ? 'left' : 'right');
}

function getCellStyle(column: TableColumn, columnIndex: number): ViewStyle {
  const isLeftAligned = getAlignment(column, columnIndex) === 'left';
  return { flex: column.flex ?? 1, alignItems: isLeftAligned ? 'flex-start' : 'flex-end' };
}

/** The titles above `TableRow`s, in a flush `Card` or as the header of a list. */
export function TableHeader({ columns }: { columns: readonly TableColumn[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={column.title} style={getCellStyle(column, index)}>
          <Text
            variant="micro"
            tone="muted"
            align={getAlignment(column, index)}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps {
  columns: readonly TableColumn[];
  /** One for each column. A string is set as a tabular figure. */
  cells: readonly ReactNode[];
  /** For screen readers. It defaults to each column's title and text when all cells are strings. */
  label?: string;
  variant?: 'plain' | 'highlighted' | 'total';
  onPress?: () => void;
}

function describeCells({ columns, cells }: TableRowProps): string | undefined {
  if (!cells.every((cell) => typeof cell === 'string')) return undefined;
  return columns.map(({ title }, index) => `${title} ${cells[index]}`).join(', ');
}

export function TableRow(props: TableRowProps): ReactNode {
  const { columns, cells, label = describeCells(props), variant = 'plain', onPress } = props;
  const styles = useStyles();
  const style = [styles.row, styles.divided, styles[variant]];
  const content = columns.map((column, index) => (
    <View key={column.title} style={getCellStyle(column, index)}>
      {typeof cells[index] === 'string' ? (
        <Text
          variant="label"
          weight={variant === 'total' ? 800 : 600}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {cells[index]}
        </Text>
      ) : (
        cells[index]
      )}
    </View>
  ));
  // A button's name has to be its visible text, which voice control matches.
  return onPress ? (
    <Touchable accessibilityHint={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  plain: {},
  highlighted: { backgroundColor: applyOpacity(colors.brand, 0.1) },
  total: { borderColor: colors.cardBorder, paddingVertical: SPACE.md },
}));
