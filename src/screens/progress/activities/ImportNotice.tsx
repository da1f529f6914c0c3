import { MAX_ACTIVITY_FILE_BYTES, MAX_FIT_FILE_BYTES } from '@taperline/domain/analysis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common';
import { SPACE } from '@/theme';
import type { ImportState } from './useActivityImport';

const SIZE_LIMITS = {
  megabytes: MAX_ACTIVITY_FILE_BYTES / 1024 ** 2,
  fitMegabytes: MAX_FIT_FILE_BYTES / 1024 ** 2,
};

interface ImportNoticeProps {
  state: ImportState;
  onDismiss: () => void;
}

export function ImportNotice({ state, onDismiss }: ImportNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'idle') return null;
  return (
    <View style={styles.frame}>
      {state.status === 'uploading' ? (
        <Notice
          icon="cloud-upload-outline"
          message={t('activities.import.uploading', { fileName: state.fileName })}
        />
      ) : (
        <Notice
          tone="error"
          message={t(`activities.import.errors.${state.code}`, SIZE_LIMITS)}
          action={{ label: t('common.actions.close'), onPress: onDismiss }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
