import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row, Text } from '@/components/common';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { PosterArtwork } from './artwork/PosterArtwork';
import { TEMPLATE_NAMES, type TemplateName } from './artwork/templates';
import type { PosterContent } from './posterContent';

const THUMBNAIL_WIDTH = 54;

interface TemplatePickerProps {
  content: PosterContent;
  value: TemplateName;
  onChange: (template: TemplateName) => void;
}

export function TemplatePicker({ content, value, onChange }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" role="radiogroup" aria-label={t('poster.template')}>
      {TEMPLATE_NAMES.map((template) => (
        <Card
          key={template}
          role="radio"
          aria-checked={template === value}
          onPress={() => onChange(template)}
          style={[styles.option, template === value && styles.selected]}
        >
          <View style={styles.thumbnail}>
            <PosterArtwork
              content={content}
              template={template}
              size="feed"
              width={THUMBNAIL_WIDTH}
            />
          </View>
          <Text variant="label" tone={template === value ? 'default' : 'secondary'}>
            {t(`poster.templates.${template}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.input,
  },
  selected: { borderColor: colors.brandStroke },
  thumbnail: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.badge,
  },
}));
