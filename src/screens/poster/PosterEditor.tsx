import { MAX_ATHLETE_NAME_LENGTH, POSTER_SIZES } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureMessage, Row, SegmentedControl } from '@/components/common';
import { FieldFrame, TextBox } from '@/components/forms';
import type { PosterDesign } from './artwork/PosterArtwork';
import { PosterPreview } from './PosterPreview';
import { TemplatePicker } from './TemplatePicker';
import type { PosterEditorState } from './usePosterEditor';

interface PosterEditorProps {
  design: PosterDesign;
  editor: PosterEditorState;
}

export function PosterEditor({
  design,
  editor: { image, options, updateOptions },
}: PosterEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {image.status === 'failed' ? (
        <FailureMessage message={t('poster.drawFailed')} onRetry={image.retryCapture} />
      ) : (
        <PosterPreview design={design} uri={image.uri} />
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
    </>
  );
}
