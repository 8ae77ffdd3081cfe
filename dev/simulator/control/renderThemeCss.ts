import { darkColors, lightColors } from '@nearwell/app/src/styles/colors';
import type { Colors } from '@nearwell/app/src/styles/colors';

/** Returns the app's color tokens as CSS custom properties. */
export function renderThemeCss(): string {
  return `${renderRootRule(lightColors)}
@media (prefers-color-scheme: dark) { ${renderRootRule(darkColors)} }`;
}

function renderRootRule(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}
