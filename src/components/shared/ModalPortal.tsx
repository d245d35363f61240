import { noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const ModalCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Hides `children` from TalkBack while a modal is open. Paper confines the focus only on iOS. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      {/* A collapsable view would move the native screens to a new parent when its props change. */}
      <View
        collapsable={false}
        importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.background}
      >
        {children}
      </View>
    </ModalCountContext>
  );
}

/** Renders a sheet or dialog above `ModalBackground`, and dismisses the keyboard when it opens. */
export function ModalPortal({ isOpen, children }: { isOpen: boolean; children: ReactNode }) {
  const setModalCount = useContext(ModalCountContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
