import { createContext, use, useRef } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  View,
} from 'react-native';

import { TOUCH } from '@/theme/tokens';

type Measurable = Pick<View, 'measureLayout'> | null;

const RevealContext = createContext<(view: Measurable) => void>(() => undefined);

/** Gives a ref for a view, and a function that scrolls that view into sight. */
export function useReveal() {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  return [view, () => reveal(view.current)] as const;
}

export function Scroll({ children, contentContainerStyle, ...props }: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function reveal(view: Measurable) {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top, _width, height) => {
      // With room under it for a message. If not all of it fits, its top wins.
      const showsBottom = top + height + TOUCH.least - viewport.current.height;
      scrollView.current?.scrollTo({
        y: Math.min(top, Math.max(viewport.current.top, showsBottom)),
        animated: false,
      });
    });
  }

  function followKeyboard({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    // Android keeps the focused input in sight by itself.
    if (hasShrunk && Platform.OS === 'ios') reveal(TextInput.State.currentlyFocusedInput());
  }

  return (
    <RevealContext value={reveal}>
      <ScrollView
        {...props}
        keyboardShouldPersistTaps="handled"
        ref={scrollView}
        onLayout={followKeyboard}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y)}
      >
        <View ref={content} style={contentContainerStyle} collapsable={false}>
          {children}
        </View>
      </ScrollView>
    </RevealContext>
  );
}
