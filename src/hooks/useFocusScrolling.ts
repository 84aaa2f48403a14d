import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Leaves room for an error message under the field. */
const FIELD_CLEARANCE = 32;

type FieldFocusHandler = (field: View | null) => void;

/** A field reports its container on focus, and null on blur. */
export const FieldFocusContext = createContext<FieldFocusHandler>(() => {});

interface FocusScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps;
  handleFieldFocus: FieldFocusHandler;
}

/** Keeps the focused field visible when the keyboard shrinks a scroll view. */
export function useFocusScrolling(): FocusScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const handleFieldFocus = useCallback<FieldFocusHandler>(field => {
    fieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + FIELD_CLEARANCE - viewportRef.current.height;
      const offset = Math.min(Math.max(viewportRef.current.offset, minimumOffset), top);
      scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll: event => {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout: event => {
      viewportRef.current.height = event.nativeEvent.layout.height;
      handleFieldFocus(fieldRef.current);
    },
  };

  return { scrollViewRef, contentRef, scrollViewProps, handleFieldFocus };
}
