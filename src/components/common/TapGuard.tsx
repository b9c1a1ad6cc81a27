import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval of a double tap on either platform. */
const BLOCK_DURATION_MS = 400;

/** Blocks all taps for `BLOCK_DURATION_MS`. */
export const BlockTapsContext = createContext<() => void>(() => undefined);

interface TapGuardProps {
  children: ReactNode;
}

/** Keeps the second tap of a double tap from pressing what a closed dialog or screen uncovers. */
export function TapGuard({ children }: TapGuardProps) {
  const [requestCount, setRequestCount] = useState(0);
  const blockTaps = useCallback(() => setRequestCount(count => count + 1), []);
  useEffect(() => {
    if (requestCount === 0) return undefined;
    const timer = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [requestCount]);

  return (
    <BlockTapsContext value={blockTaps}>
      {children}
      {requestCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTapsContext>
  );
}
