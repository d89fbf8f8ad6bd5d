import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {RevealViewContext} from './FormScrollView';

/** Scrolls the enclosing form to `children` when they mount. */
export function ScrollIntoView({children}: {children: ReactNode}): ReactElement {
  const revealView = useRequiredContext(RevealViewContext, 'FormScrollView');
  const view = useRef<View>(null);
  const isRevealed = useRef(false);

  function revealOnce(): void {
    if (!isRevealed.current) {
      isRevealed.current = true;
      revealView(view.current);
    }
  }

  return (
    <View ref={view} collapsable={false} onLayout={revealOnce}>
      {children}
    </View>
  );
}
