import path from 'node:path';
import type { Config } from 'tailwindcss';

import { getColorVariableName, PALETTES, RADII } from './src/ui/tokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(${getColorVariableName(name)})`]),
);
const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its type declarations are not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' }, borderRadius },
} satisfies Config;
