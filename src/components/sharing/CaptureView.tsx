import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view for `useImageSharer`. Android would otherwise remove a layout-only view from its tree. */
export function CaptureView(props: ViewProps & { ref: Ref<View> }): ReactNode {
  return <View collapsable={false} {...props} />;
}
