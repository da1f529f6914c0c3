import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnitsProvider, useUnits } from '@/i18n/units';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { IconButton } from './Button';
import { ContentScrollView } from './ContentScrollView';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACE.xl }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="secondary"
              label={t('common.actions.close')}
              onPress={onClose}
            />
          </Row>
          <ContentScrollView contentContainerStyle={styles.content}>{children}</ContentScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A bottom sheet, open for as long as it is mounted. For one with fields, use `FormSheet`. */
export function Sheet(props: SheetProps): ReactNode {
  // A portal renders outside the caller's contexts, so the caller's units are provided again.
  const { system } = useUnits();
  // Blurs a field behind the sheet. It runs before the portal mounts a field with `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <UnitsProvider system={system}>
        <SheetPanel {...props} />
      </UnitsProvider>
    </Overlay>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingVertical: SPACE.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
  footer: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.divider },
}));
