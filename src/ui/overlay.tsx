import { Fragment, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface Overlay {
  id: number;
  element: ReactNode;
}

const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));
let nextOverlayId = 0;

/** Mounts a dialog or sheet in OverlayHost until it calls `close`, and resolves with the result passed to `close`. */
export function showOverlay<Result>(renderOverlay: (close: (result: Result) => void) => ReactNode): Promise<Result> {
  const id = nextOverlayId++;
  return new Promise((resolve) => {
    const element = renderOverlay((result) => {
      useOverlayStore.setState(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
      resolve(result);
    });
    useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, { id, element }] }));
  });
}

/** Renders the open overlays, and discards them when it unmounts. */
export function OverlayHost(): ReactNode {
  const overlays = useOverlayStore((state) => state.overlays);
  useEffect(() => () => useOverlayStore.setState({ overlays: [] }), []);
  return overlays.map(({ id, element }) => <Fragment key={id}>{element}</Fragment>);
}

/** Hides `children` from screen readers while an overlay is open, which moves their focus into the overlay. */
export function ContentBelowOverlays({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayStore((state) => state.overlays.length > 0);
  return (
    <View
      // A flattened view would be created when these props change, and its native children moved into it.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
