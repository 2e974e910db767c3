import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '../../design-system';
import type { Appearance } from '../../domain/settings';

function ThemedRootView({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </View>
  );
}

interface AppShellProps {
  appearance: Appearance;
  children: ReactNode;
}

/** The theme, keyboard and safe-area roots. Mounting it ends the splash screen. */
export function AppShell({ appearance, children }: AppShellProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemedRootView>{children}</ThemedRootView>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
