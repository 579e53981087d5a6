import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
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

const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Defines the variables behind the color classes. Each modal needs one of its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useThemeName()]}>
      {children}
    </View>
  );
}

/** Follows the system's color scheme, with one subscription for the whole app. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeNameContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeNameContext>
  );
}
