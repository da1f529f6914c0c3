import type { ReactNode } from 'react';
import type { HostInstance, ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { findTargetAt, getAutoScrollStep, type Bounds, type Point } from './geometry';

const AUTO_SCROLL_INTERVAL_MS = 16;

export interface DragItem {
  id: string;
  /** The preview under the finger shows `icon` and `title`. */
  title: string;
  icon?: ReactNode;
  onDrop: (targetId: string) => void;
}

interface DragState {
  item: DragItem | null;
  hoveredTargetId: string | null;
}

/** Page coordinates, measured when the drag started. */
interface DragLayout {
  viewport: Bounds;
  targets: (Bounds & { id: string })[];
  startPoint: Point;
  startScrollOffset: number;
}

export interface DragController {
  store: StoreApi<DragState>;
  setScrollView: (view: ScrollView | null) => void;
  setScrollOffset: (offset: number) => void;
  /** Returns the function that unregisters the target. */
  registerTarget: (id: string, view: HostInstance) => () => void;
  startDrag: (item: DragItem, point: Point) => Promise<void>;
  moveDrag: (point: Point) => void;
  dropItem: () => void;
  cancelDrag: () => void;
  /** True while the event that ended a drag is still being dispatched. */
  isDropping: () => boolean;
}

export function measureBounds(view: HostInstance): Promise<Bounds> {
  return new Promise((resolve) =>
    view.measure((_left, _top, width, height, x, y) => resolve({ x, y, width, height })),
  );
}

/** Tracks one drag at a time over the targets of a scroll view, and scrolls at its edges. */
export function createDragController(): DragController {
  const store = createStore<DragState>(() => ({ item: null, hoveredTargetId: null }));
  const targetViews = new Map<string, HostInstance>();
  let scrollView: ScrollView | null = null;
  let scrollOffset = 0;
  let pointer: Point = { x: 0, y: 0 };
  let layout: DragLayout | null = null;
  let isDropping = false;
  let autoScrollTimer: ReturnType<typeof setInterval> | undefined;

  function updateHoveredTarget(): void {
    if (!layout) return;
    const isInViewport = findTargetAt([layout.viewport], pointer) !== undefined;
    const unscrolledPoint = {
      x: pointer.x,
      y: pointer.y + scrollOffset - layout.startScrollOffset,
    };
    const target = isInViewport ? findTargetAt(layout.targets, unscrolledPoint) : undefined;
    store.setState({ hoveredTargetId: target?.id ?? null });
  }

  function scrollAtEdge(): void {
    const step = layout && getAutoScrollStep(layout.viewport, layout.startPoint, pointer);
    if (step) scrollView?.scrollTo({ y: scrollOffset + step, animated: false });
  }

  function cancelDrag(): void {
    clearInterval(autoScrollTimer);
    layout = null;
    store.setState({ item: null, hoveredTargetId: null });
  }

  async function startDrag(item: DragItem, point: Point): Promise<void> {
    const viewportView = scrollView?.getNativeScrollRef();
    if (!viewportView) return;
    cancelDrag();
    pointer = point;
    store.setState({ item });
    const [viewport, ...targets] = await Promise.all([
      measureBounds(viewportView),
      ...[...targetViews].map(async ([id, view]) => ({ id, ...(await measureBounds(view)) })),
    ]);
    if (store.getState().item !== item) return;
    layout = { viewport, targets, startPoint: point, startScrollOffset: scrollOffset };
    autoScrollTimer = setInterval(scrollAtEdge, AUTO_SCROLL_INTERVAL_MS);
    updateHoveredTarget();
  }

  return {
    store,
    startDrag,
    cancelDrag,
    isDropping: () => isDropping,
    setScrollView(view) {
      scrollView = view;
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
      updateHoveredTarget();
    },
    registerTarget(id, view) {
      targetViews.set(id, view);
      return () => void targetViews.delete(id);
    },
    moveDrag(point) {
      pointer = point;
      updateHoveredTarget();
    },
    dropItem() {
      const { item, hoveredTargetId } = store.getState();
      cancelDrag();
      isDropping = true;
      setTimeout(() => {
        isDropping = false;
      });
      if (hoveredTargetId !== null) item?.onDrop(hoveredTargetId);
    },
  };
}
