import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '@/components/common';
import { useFormField } from '@/components/forms';
import { applyOpacity, defineStyles, RADIUS, SPACE } from '@/theme';

interface TileFieldProps<Value> {
  name: string;
  label: string;
  tiles: readonly { value: Value; label: string; symbol: ReactNode }[];
}

/** One of a few options, each a tile with a symbol above its label. */
export function TileField<Value>({ name, label, tiles }: TileFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const field = useFormField<Value>(name);
  return (
    <Row gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {tiles.map((tile) => (
        <Touchable
          key={tile.label}
          role="radio"
          aria-checked={tile.value === field.value}
          onPress={() => field.setValue(tile.value)}
          style={[styles.tile, tile.value === field.value && styles.selected]}
        >
          {tile.symbol}
          <Text variant="micro" weight={700} align="center">
            {tile.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderColor: colors.input,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.brandStroke, backgroundColor: applyOpacity(colors.brand, 0.12) },
}));
