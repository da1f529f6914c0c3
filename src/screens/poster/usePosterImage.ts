import { useState } from 'react';
import type { PosterDesign } from './artwork/PosterArtwork';

export interface PosterImage {
  /** Changes whenever the image would. */
  designKey: string;
  status: 'pending' | 'ready' | 'failed';
  /** While a capture is pending, this is the previous design's image. */
  uri: string | null;
  finishCapture: (uri: string | null) => void;
  retryCapture: () => void;
}

/** Identifies the course by its version, as it can have thousands of points. */
function buildDesignKey({ content: { course, ...content }, template, size }: PosterDesign): string {
  return JSON.stringify([content, course?.id, course?.updatedAt, template, size]);
}

/** Tracks the capture of `design`, which is null while its records load. */
export function usePosterImage(design: PosterDesign | null): PosterImage {
  const [capture, setCapture] = useState<{ designKey: string; uri: string | null } | null>(null);
  const designKey = design ? buildDesignKey(design) : '';

  function getStatus(): PosterImage['status'] {
    if (capture?.designKey !== designKey) return 'pending';
    return capture.uri === null ? 'failed' : 'ready';
  }

  return {
    designKey,
    status: getStatus(),
    uri: capture?.uri ?? null,
    finishCapture: (uri) => setCapture({ designKey, uri }),
    retryCapture: () => setCapture(null),
  };
}
