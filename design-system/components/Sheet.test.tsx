import { Platform } from 'react-native';
import { sheetOptions } from './Sheet';

test.each(['short', 'form'] as const)(
  'a %s route is a swipeable sheet only where a swipe can be cancelled',
  (kind) => {
    expect(sheetOptions[kind].presentation).toBe(Platform.OS === 'ios' ? 'formSheet' : 'modal');
  },
);
