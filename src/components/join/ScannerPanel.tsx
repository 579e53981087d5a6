import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { isJoinCode } from '@/lib/domain/joinCode';
import { Notice } from '@/ui/Notice';
import { SCREEN_MARGIN } from '@/ui/tokens';

/** Leaves room for the notice below the camera. */
const MAX_HEIGHT_RATIO = 0.4;

/** The camera with a viewfinder. It keeps scanning until it sees a join code. */
export function ScannerPanel({ onCode }: { onCode(joinCode: string): void }): ReactElement {
  const { camera } = useServices();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SCREEN_MARGIN, height * MAX_HEIGHT_RATIO);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string): void {
    if (isJoinCode(text)) onCode(text);
    else setHasSeenOtherCode(true);
  }

  return (
    <>
      <View
        className="self-center overflow-hidden rounded-sheet bg-black"
        style={{ width: size, height: size }}
      >
        <camera.QrScanner onScan={handleScan} />
        <View className="pointer-events-none absolute inset-[18%] rounded-sheet border-[3px] border-white" />
      </View>
      {hasSeenOtherCode && (
        <Notice
          icon="qr-code-outline"
          tone="warning"
          title="That isn’t a Giftwink code"
          message="Point the camera at the code on the Invite screen."
        />
      )}
    </>
  );
}
