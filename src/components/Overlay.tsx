import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useRequiredContext} from '../hooks/useRequiredContext';

type OverlayNodes = Map<string, ReactNode>;
type UpdateOverlayNodes = (update: (nodes: OverlayNodes) => OverlayNodes) => void;

const NodesContext = createContext<OverlayNodes>(new Map());
const UpdateContext = createContext<UpdateOverlayNodes | null>(null);

export function OverlayProvider({children}: {children: ReactNode}): ReactElement {
  const [nodes, updateNodes] = useState<OverlayNodes>(new Map());
  return (
    <UpdateContext value={updateNodes}>
      <NodesContext value={nodes}>{children}</NodesContext>
    </UpdateContext>
  );
}

/** Draws the open overlays above `children`. Screen readers reach only the top layer. */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const entries = [...useContext(NodesContext)];
  return (
    <>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, node], index) => (
        <View
          key={id}
          aria-hidden={index < entries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          {node}
        </View>
      ))}
    </>
  );
}

interface OverlayProps {
  /** Called on Android's back button, and when the owning screen loses focus. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` in the `OverlayHost` while it is mounted. Unlike React Native's `Modal`, it
 * can open in the frame in which another one closes on iOS, and toasts stay visible above it.
 */
export function Overlay({onClose, children}: OverlayProps): null {
  const id = useId();
  const updateNodes = useRequiredContext(UpdateContext, 'OverlayProvider');
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    const node = <NavigationContext value={navigation}>{children}</NavigationContext>;
    updateNodes(nodes => new Map(nodes).set(id, node));
  }, [children, id, navigation, updateNodes]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => updateNodes(nodes => new Map([...nodes].filter(([nodeId]) => nodeId !== id)));
  }, [id, updateNodes]);

  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  useAndroidBack(onClose);
  return null;
}

const styles = StyleSheet.create({content: {flex: 1}});
