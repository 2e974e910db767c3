import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { darkColors, lightColors, type Colors } from '../tokens/colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
