import { useColors, useIsDark } from "@dish/ui/src/theme/use-colors";
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";

/** Gives the navigator and the status bar the kit's colours. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const palette = useColors();
  const theme = useMemo(() => {
    const { primary, background, border, foreground: text } = palette;
    return {
      ...base,
      colors: { ...base.colors, primary, background, card: background, border, text },
    };
  }, [base, palette]);
  return (
    <NavigationTheme value={theme}>
      <StatusBar style="auto" />
      {children}
    </NavigationTheme>
  );
}
