import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

export const IsModalOpenContext = createContext(false);

interface ModalHostProps extends PropsWithChildren {
  /** Drawn above the modals. */
  overlay?: ReactNode;
}

/**
 * Draws every `ModalPortal` above `children`, which it hides from screen readers meanwhile.
 * React Native ignores `aria-modal` on a `View`.
 */
export function ModalHost({ overlay, children }: ModalHostProps) {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <SetModalCountContext value={setModalCount}>
      <PortalProvider>
        <View
          // A change of flattening would reattach every native view, the maps included.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
      <IsModalOpenContext value={isCovered}>{overlay}</IsModalOpenContext>
    </SetModalCountContext>
  );
}

export function ModalPortal({ children }: PropsWithChildren) {
  const setModalCount = use(SetModalCountContext);

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
