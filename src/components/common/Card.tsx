import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Removes the padding, for rows and tables that reach the edges. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function Card({ isFlush, onPress, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

interface CardHeaderProps {
  title: string;
  /** Muted text or a legend. It ends the title's line, or wraps below the title. */
  detail?: ReactNode;
  /** A `TextButton`. */
  children?: ReactNode;
}

export function CardHeader({ title, detail, children }: CardHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      <Row fill wrap justify="space-between" style={styles.headerText}>
        <Text variant="section" weight={700} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Row>
      {children}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Rows in one card with dividers between them, under an optional eyebrow. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().group}>
      {title ? (
        <Text variant="eyebrow" tone="muted" role="heading">
          {title}
        </Text>
      ) : null}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
  // The negative margin fits a 44 dp action without making the header taller than its title.
  header: { marginVertical: -SPACE.md },
  headerText: { paddingVertical: SPACE.md, columnGap: SPACE.sm },
  divider: { height: 1, backgroundColor: colors.divider },
  group: { gap: SPACE.sm, marginTop: SPACE.xs },
}));
