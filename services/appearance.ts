import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../domain/settings';

export function setSystemAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
}
