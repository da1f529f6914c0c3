import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useDevice } from '@/device';

/**
 * Returns a function that captures a `CaptureView` and opens the share sheet with it as
 * `<baseName>.png`. It resolves to the capture's URI, which is valid until the app exits.
 */
export function useImageSharer(): (
  viewRef: RefObject<View | null>,
  baseName: string,
) => Promise<string> {
  const shareSheet = useDevice('shareSheet');
  return async (viewRef, baseName) => {
    // Without `useRenderInContext`, iOS returns a blank image for a view as tall as a long race card.
    const uri = await captureRef(viewRef, { format: 'png', useRenderInContext: true });
    await shareSheet.shareFile({
      name: `${baseName}.png`,
      mimeType: 'image/png',
      content: { uri },
    });
    return uri;
  };
}
