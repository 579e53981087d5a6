import { useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

interface CameraPermission {
  isDenied: boolean;
  /** Prompts if necessary. Resolves with whether the camera may be used. */
  request(): Promise<boolean>;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  // The user may have changed the permission in the system's settings.
  useForegroundEffect(async () => {
    const permission = await camera.getPermission();
    // Android reports a first denial as undetermined, because it would prompt once more.
    if (permission !== 'undetermined') setIsDenied(permission === 'denied');
  });
  return {
    isDenied,
    async request() {
      const isGranted = await camera.requestPermission();
      setIsDenied(!isGranted);
      return isGranted;
    },
  };
}
