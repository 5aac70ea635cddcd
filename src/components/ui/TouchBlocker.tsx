import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

const BlockTouchesContext = createContext<(() => void) | undefined>(undefined);

/** Covers its parent, so that the second tap of a double tap reaches no control. */
export function TouchBlocker() {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Briefly blocks touches on the screen that appears from under the calling component. */
export function useBlockTouchesOnUnmount(): void {
  const blockTouches = useContext(BlockTouchesContext);
  useEffect(() => () => blockTouches?.(), [blockTouches]);
}

export function TouchBlockerProvider({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return undefined;
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <TouchBlocker />}
    </BlockTouchesContext>
  );
}
