import { useEffect, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { ScreenBody } from '@/components/common';
import { DragContext } from './dragContext';
import { createDragController } from './dragController';
import { DragPreviewLayer } from './DragPreviewLayer';

type DragScreenBodyProps = Pick<
  ComponentProps<typeof ScreenBody>,
  'footer' | 'refresh' | 'children'
>;

/** A `ScreenBody` in which items can be dragged onto `DropTarget`s. Its parent is the `Screen`. */
export function DragScreenBody(props: DragScreenBodyProps): ReactNode {
  const [controller] = useState(createDragController);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const context = useMemo(() => ({ controller, pointer }), [controller, pointer]);
  useEffect(() => controller.cancelDrag, [controller]);

  return (
    <DragContext value={context}>
      <ScreenBody
        {...props}
        scrollRef={controller.setScrollView}
        onScroll={(event) => controller.setScrollOffset(event.nativeEvent.contentOffset.y)}
      />
      <DragPreviewLayer />
    </DragContext>
  );
}
