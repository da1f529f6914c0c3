export { useDragSourceStyle } from './dragContext';
export type { DragItem } from './dragController';
export * from './DragScreenBody';
export * from './dragSources';
export * from './DropTarget';
