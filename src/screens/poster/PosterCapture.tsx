import { useRef, type ReactNode } from 'react';
import { PixelRatio, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { CaptureView } from '@/components/sharing';
import { PosterArtwork, type PosterDesign } from './artwork/PosterArtwork';

const IMAGE_WIDTH_PX = 1080;

interface PosterCaptureProps {
  design: PosterDesign;
  /** Receives the PNG's temporary URI, or null if the capture failed. */
  onFinish: (uri: string | null) => void;
}

/** Draws `design` off screen at the image's physical size, and captures it once it is laid out. */
export function PosterCapture({ design, onFinish }: PosterCaptureProps): ReactNode {
  const viewRef = useRef<View>(null);
  const width = IMAGE_WIDTH_PX / PixelRatio.get();

  async function captureImage(): Promise<void> {
    // `onLayout` fires before the native views are mounted.
    await new Promise(requestAnimationFrame);
    if (!viewRef.current) return;
    const uri = await captureRef(viewRef, { format: 'png' }).catch((error: unknown) => {
      console.warn('Poster capture failed', error);
      return null;
    });
    if (viewRef.current) onFinish(uri);
  }

  return (
    <CaptureView
      ref={viewRef}
      onLayout={captureImage}
      style={{ position: 'absolute', top: 0, left: -2 * width }}
    >
      <PosterArtwork {...design} width={width} />
    </CaptureView>
  );
}
