import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { isJoinCode } from '@/lib/domain/joinCode';
import { Notice } from '@/ui/Notice';

/** The camera with a viewfinder. It keeps scanning until it sees a join code. */
export function ScannerPanel({ onCode }: { onCode(joinCode: string): void }): ReactElement {
  const { camera } = useServices();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string): void {
    if (isJoinCode(text)) onCode(text);
    else setHasSeenOtherCode(true);
  }

  return (
    <>
      {hasSeenOtherCode && (
        <Notice
          icon="qr-code-outline"
          tone="warning"
          title="That isn’t a Giftwink code"
          message="Point the camera at the code on the Invite screen."
        />
      )}
      <View className="aspect-square w-full overflow-hidden rounded-sheet bg-black">
        <camera.QrScanner onScan={handleScan} />
        <View className="pointer-events-none absolute inset-[18%] rounded-sheet border-[3px] border-white" />
      </View>
    </>
  );
}
