import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '@/i18n/text';
import { defineStyles, RADIUS } from '@/theme';
import { DESIGN_FRAMES, DESIGN_WIDTH } from './artwork/canvas';
import type { PosterDesign } from './artwork/PosterArtwork';

/** Shows the image that will be shared. Both sizes take the same height. */
export function PosterPreview({
  design: { content, size },
  uri,
}: {
  design: PosterDesign;
  uri: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = DESIGN_FRAMES[size];
  const description = joinFacts(content.title, content.figure, content.unit, content.athleteName);
  return (
    <View
      style={[
        styles.frame,
        {
          width: `${(100 * DESIGN_FRAMES.feed.height) / height}%`,
          aspectRatio: DESIGN_WIDTH / height,
        },
      ]}
    >
      {uri !== null && (
        <Image
          accessible
          accessibilityLabel={t('poster.preview', { description })}
          source={{ uri }}
          cachePolicy="none"
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  image: { flex: 1 },
}));
