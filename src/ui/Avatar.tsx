import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FADE_DURATION_MS } from './motion';
import { Text } from './Text';
import { usePalette } from './theme';
import { TONES } from './tokens';

const AVATAR_TONES = ['accent', 'success', 'warning', 'blue', 'violet'] as const;

export interface AvatarProps {
  name: string;
  photo?: ImageSource | null;
  size?: number;
}

/** An initial on a tint, covered by the photo once that has loaded. Decorative. */
export function Avatar({ name, photo, size = 40 }: AvatarProps): ReactElement {
  const palette = usePalette();
  const [initial = '?'] = name.toUpperCase();
  const toneIndex = (initial.codePointAt(0) ?? 0) % AVATAR_TONES.length;
  const { foreground, tint } = TONES[AVATAR_TONES[toneIndex] ?? 'accent'];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-pill"
      style={{ width: size, height: size, backgroundColor: palette[tint] }}
    >
      <Text
        variant="heading"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56, letterSpacing: 0 }}
      >
        {initial}
      </Text>
      {photo && (
        <Image
          source={photo}
          accessibilityLabel=""
          recyclingKey={photo.uri}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
