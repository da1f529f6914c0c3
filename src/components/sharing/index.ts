export * from './CaptureView';
export * from './useImageSharer';
