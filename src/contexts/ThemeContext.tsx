import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type Scheme } from '../services/theme';
import { useAppState } from './StoreContext';

const ThemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: PropsWithChildren) {
  const chosen = useAppState((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={chosen === 'system' ? system : chosen}>{children}</ThemeContext>;
}

export const useScheme = () => use(ThemeContext);

export const useColors = () => COLORS[useScheme()];

/** Makes a hook for styles that depend on the theme. Each theme's styles are built once. */
export function themed<Styles>(build: (colors: Colors) => Styles) {
  const built = new Map<Scheme, Styles>();
  const stylesFor = (scheme: Scheme) => {
    const styles = built.get(scheme) ?? build(COLORS[scheme]);
    built.set(scheme, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useScheme());
  };
}
