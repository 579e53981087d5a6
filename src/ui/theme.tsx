import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import { getColorVariableName, type Palette, PALETTES } from './tokens';

type ThemeName = keyof typeof PALETTES;

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [getColorVariableName(name), color]),
    ),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Defines the variables behind the color classes. The app root and each modal need one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useThemeName()]}>
      {children}
    </View>
  );
}
