import { useFormikContext } from 'formik';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import { ScrollToViewsContext } from '../common/ContentScrollView';

const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Scrolls to the first invalid field below it when a submission fails validation. */
export function ErrorScroller({ children }: { children: ReactNode }): ReactNode {
  const { isSubmitting, submitCount } = useFormikContext();
  const scrollToViews = useContext(ScrollToViewsContext);
  const [invalidFields] = useState(() => new Set<View>());
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting && invalidFields.size > 0)
      void scrollToViews?.([...invalidFields]);
  }, [submitCount, isSubmitting, invalidFields, scrollToViews]);
  return <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>;
}

/** Returns a ref for a field's root view, which `ErrorScroller` can scroll to while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view || !invalidFields) return;
    invalidFields.add(view);
    return () => void invalidFields.delete(view);
  }, [isInvalid, invalidFields]);
  return viewRef;
}
