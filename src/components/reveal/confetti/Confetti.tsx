import LottieView from 'lottie-react-native';
import { memo, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RevealStyle } from '../revealStyles';
import { createConfettiAnimation } from './createConfettiAnimation';

interface ConfettiProps {
  confetti: RevealStyle['confetti'];
  /** Mount it with false first: the animation then loads before the frame that needs it. */
  isPlaying: boolean;
}

/** One burst from the center of the screen. It unmounts its player when finished. */
export const Confetti = memo(function Confetti({ confetti, isPlaying }: ConfettiProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const source = useMemo(
    () => createConfettiAnimation(confetti, width, height),
    [confetti, width, height],
  );
  const playerRef = useRef<LottieView>(null);
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    if (isPlaying) playerRef.current?.play();
  }, [isPlaying]);

  if (isFinished) return null;
  return (
    <View aria-hidden testID="confetti" style={[styles.container, { opacity: isPlaying ? 1 : 0 }]}>
      <LottieView
        ref={playerRef}
        source={source}
        loop={false}
        resizeMode="cover"
        onAnimationFinish={(isCancelled) => setIsFinished(isPlaying && !isCancelled)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
