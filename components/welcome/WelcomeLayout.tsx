import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function WelcomeLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
