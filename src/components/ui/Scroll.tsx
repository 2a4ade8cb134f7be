import { useRef, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { TOUCH } from '@/theme/tokens';

/** Keeps the focused input in view when the keyboard takes its room. Android does that by itself. */
export function Scroll(props: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function followKeyboard({
    nativeEvent: {
      layout: { height },
    },
  }: LayoutChangeEvent) {
    const hasShrunk = height < viewport.current.height;
    viewport.current.height = height;
    if (!hasShrunk || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, inputHeight) => {
        // With room under the input for its message.
        const y = Math.min(top, top + inputHeight + TOUCH.least - height);
        if (y > viewport.current.top) scrollView.current?.scrollTo({ y });
      },
    );
  }

  if (Platform.OS !== 'ios') return <ScrollView {...props} keyboardShouldPersistTaps="handled" />;
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      ref={scrollView}
      innerViewRef={content as RefObject<View>}
      onLayout={followKeyboard}
      onScroll={({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y)}
    />
  );
}
