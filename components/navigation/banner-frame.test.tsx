import { render, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { BannerFrame } from './banner-frame';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 44, right: 0, bottom: 0, left: 0 }),
}));

it.each([
  ['light', 'danger'],
  ['dark', 'warning'],
])('sets the %s status bar style over a %s banner', (expectedStyle, tone) => {
  render(<BannerFrame tone={tone} banner={<View />} />);

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});
