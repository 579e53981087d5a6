import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from '@/lib/device/Services';

const DIM_ROOM_COLORS = ['#4A4044', '#2A2427', '#151214'] as const;

/** Returns a scanner that shows a dim gradient and keeps its `onScan` in `scanListeners`. */
export function createQrScanner(
  scanListeners: Set<QrScannerProps['onScan']>,
): ComponentType<QrScannerProps> {
  return function QrScannerStandIn({ onScan }) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);

    return (
      <LinearGradient
        testID="qr-scanner"
        colors={DIM_ROOM_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}
