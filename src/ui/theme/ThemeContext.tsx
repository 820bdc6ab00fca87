import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createResultColors, DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isRightToLeft: boolean;
}

const LIGHT_RESULT_COLORS = createResultColors(LIGHT_COLORS);
const DARK_RESULT_COLORS = createResultColors(DARK_COLORS);

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isRightToLeft: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  isDark,
  isRightToLeft,
  children,
}: PropsWithChildren<Omit<Theme, 'colors'>>): ReactElement {
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isRightToLeft }),
    [isDark, isRightToLeft],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives `children` the result card's palette, so that every component works on the dark card. */
export function ResultThemeProvider({ children }: PropsWithChildren): ReactElement {
  const outerTheme = useTheme();
  const theme = useMemo(
    () => ({ ...outerTheme, colors: outerTheme.isDark ? DARK_RESULT_COLORS : LIGHT_RESULT_COLORS }),
    [outerTheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
