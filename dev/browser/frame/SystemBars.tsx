import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/components/common';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { PHONE_INSETS } from '../adapters/SimulatedSafeAreaProvider';

/** Draws the status bar and the home indicator, so that content under either is noticed. */
export function SystemBars(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden id="system-bars" style={styles.overlay}>
      <Row justify="space-between" style={styles.statusBar}>
        <Text variant="strong">9:41</Text>
        <Row gap="xs">
          <Icon name="cellular" size={16} />
          <Icon name="wifi" size={18} />
          <Icon name="battery-full" size={24} />
        </Row>
      </Row>
      <View style={styles.homeIndicator} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: { height: PHONE_INSETS.top, paddingTop: SPACE.sm, paddingHorizontal: SPACE.xxl },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
