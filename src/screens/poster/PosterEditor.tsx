import { MAX_ATHLETE_NAME_LENGTH, POSTER_SIZES } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FailureMessage,
  Row,
  ScreenBody,
  SegmentedControl,
  useAsyncAction,
} from '@/components/common';
import { FieldFrame, TextBox } from '@/components/forms';
import { PosterCapture } from './PosterCapture';
import { PosterPreview } from './PosterPreview';
import { TemplatePicker } from './TemplatePicker';
import { usePosterEditor, type PosterEditorInput } from './usePosterEditor';

export function PosterEditor(input: PosterEditorInput): ReactNode {
  const { t } = useTranslation();
  const editor = usePosterEditor(input);
  const { design, options, imageStatus, updateOptions } = editor;
  const [sharePoster, isSharing] = useAsyncAction(editor.sharePoster, t('poster.shareFailed'));
  return (
    <>
      {imageStatus === 'pending' && (
        <PosterCapture key={editor.designKey} design={design} onFinish={editor.finishCapture} />
      )}
      <ScreenBody
        footer={
          <Button
            isLarge
            icon="share-outline"
            label={t('poster.share')}
            disabled={imageStatus !== 'ready'}
            isBusy={isSharing}
            onPress={sharePoster}
          />
        }
      >
        {imageStatus === 'failed' ? (
          <FailureMessage message={t('poster.drawFailed')} onRetry={editor.retryCapture} />
        ) : (
          <PosterPreview design={design} uri={editor.imageUri} />
        )}
        <TemplatePicker
          content={design.content}
          value={options.template}
          onChange={(template) => updateOptions({ template })}
        />
        <Row gap="md" align="flex-start">
          <FieldFrame label={t('poster.size')}>
            <SegmentedControl
              variant="choice"
              label={t('poster.size')}
              options={POSTER_SIZES.map((value) => ({ value, label: t(`poster.sizes.${value}`) }))}
              value={options.size}
              onChange={(size) => updateOptions({ size })}
            />
          </FieldFrame>
          <TextBox
            fill
            label={t('poster.athleteName')}
            placeholder={t('poster.optional')}
            autoCapitalize="words"
            autoComplete="name"
            maxLength={MAX_ATHLETE_NAME_LENGTH}
            value={options.athleteName}
            onChangeText={(athleteName) => updateOptions({ athleteName })}
          />
        </Row>
      </ScreenBody>
    </>
  );
}
