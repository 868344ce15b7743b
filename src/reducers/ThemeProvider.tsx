import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme, View } from 'react-native';
import { hex } from '@scure/base';
import { vars } from 'nativewind';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { buildPalette, type Palette } from '../styles/palette';

interface Theme {
  /** For props that take a color value instead of a class name. */
  colors: Palette;
  isDark: boolean;
}

const ThemeContext = createContext<Theme | null>(null);
ThemeContext.displayName = 'ThemeContext';

function buildColorVariables(colors: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        `--color-${name}`,
        hex.decode(color.slice(1)).join(' '),
      ]),
    ),
  );
}

/** Defines the color tokens for the selected theme and tint. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { display } = useServices();
  const { theme: preference, tintId } = useSettings();
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  const theme = useMemo(
    () => ({ colors: buildPalette(tintId, isDark), isDark }),
    [tintId, isDark],
  );
  const variables = useMemo(() => buildColorVariables(theme.colors), [theme]);

  useEffect(() => display.setTheme(preference), [display, preference]);

  return (
    <ThemeContext.Provider value={theme}>
      <View style={variables} className='flex-1'>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
