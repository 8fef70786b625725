import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { FONTS, PALETTES, TYPE, type Font, type Palette, type TypeStyle } from './tokens';

export type Scheme = keyof typeof PALETTES;
export type ThemeChoice = Scheme | 'system';

export interface Typography {
  families: Record<Font, string>;
  /** The reader's text size, where the platform does not apply it by itself. */
  scale(): number;
}

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** How much larger than usual the reader's text is. */
  textScale: number;
  type(style: TypeStyle): { fontFamily: string; fontSize: number; lineHeight: number };
}

function buildTheme(
  scheme: Scheme,
  families: Typography['families'],
  scale: number,
  systemScale: number,
): Theme {
  return {
    scheme,
    colors: PALETTES[scheme],
    textScale: scale * systemScale,
    type(style) {
      const { font, size, line } = TYPE[style];
      return { fontFamily: families[font], fontSize: size * scale, lineHeight: line * scale };
    },
  };
}

const ThemeContext = createContext(buildTheme('light', FONTS, 1, 1));

interface Props {
  choice: ThemeChoice;
  typography: Typography;
  children: ReactNode;
}

export function ThemeProvider({ choice, typography, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const scale = typography.scale();
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo(
    () => buildTheme(scheme, typography.families, scale, fontScale),
    [scheme, typography, scale, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Whether two columns of text fit side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width / useTheme().textScale >= 840;
}
