import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

const BlockTouchesContext = createContext<() => void>(() => undefined);

/** Covers its parent, so that the second tap of a double tap reaches no control. */
export function TouchBlocker() {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Returns a function that briefly blocks touches, for when a tap replaces what was under it. */
export function useBlockTouches(): () => void {
  return useContext(BlockTouchesContext);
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
