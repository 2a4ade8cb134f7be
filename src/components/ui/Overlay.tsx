import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { hideToast } from './Toasts';

type Render = (close: () => void) => ReactNode;

const OverlayContext = createContext<(render: Render) => void>(() => undefined);

/**
 * Shows one thing over its screen. It is a plain view, because iOS cannot dismiss a native modal
 * and leave the screen under it in one step, which is what most confirmations do.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlay, setOverlay] = useState<ReactNode>(null);
  const isShown = overlay !== null;

  function show(render: Render) {
    Keyboard.dismiss();
    hideToast();
    setOverlay(render(() => setOverlay(null)));
  }

  useEffect(() => {
    if (!isShown || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setOverlay(null);
      return true;
    });
    return () => subscription.remove();
  }, [isShown]);

  return (
    <OverlayContext value={show}>
      {/* Never flattened away, or showing an overlay would move every native view under it. */}
      <View style={styles.content} aria-hidden={isShown} collapsable={false}>
        {children}
      </View>
      {isShown && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </OverlayContext>
  );
}

export function useOverlay() {
  return use(OverlayContext);
}

export function useSheet() {
  const show = useOverlay();
  return (title: string, render: Render) =>
    show((close) => (
      <Sheet title={title} onClose={close}>
        {render(close)}
      </Sheet>
    ));
}

const styles = StyleSheet.create({ content: { flex: 1 } });
