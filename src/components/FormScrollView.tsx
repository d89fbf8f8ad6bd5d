import {createContext, useCallback, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, TextInput, View, type HostInstance} from 'react-native';
import {useKeyboardResize} from '../hooks/useKeyboardResize';
import {spacing} from '../theme/tokens';

/** Room below a revealed view, for a field's error or hint. */
const REVEAL_MARGIN = 48;
/** Of a taller view only this much is revealed, which keeps what precedes it in sight. */
const MAX_REVEALED_HEIGHT = 160;

type RevealView = (view: Pick<HostInstance, 'measureInWindow'> | null | undefined) => void;

/** Scrolls the enclosing form down until `view` is visible. */
export const RevealViewContext = createContext<RevealView | null>(null);

/** The scrolling content of a form. It keeps the focused input above the keyboard. */
export function FormScrollView({children}: {children: ReactNode}): ReactElement {
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealView = useCallback<RevealView>(view => {
    viewport.current?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) =>
      view?.measureInWindow((_x, y, _width, height) => {
        const bottom = y + Math.min(height, MAX_REVEALED_HEIGHT) + REVEAL_MARGIN;
        const distance = Math.min(bottom - (viewportY + viewportHeight), y - viewportY);
        if (distance > 0) {
          scrollView.current?.scrollTo({y: scrollOffset.current + distance});
        }
      }),
    );
  }, []);
  const handleLayout = useKeyboardResize(() => revealView(TextInput.State.currentlyFocusedInput()));

  return (
    <View ref={viewport} collapsable={false} onLayout={handleLayout} style={styles.viewport}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg},
});
