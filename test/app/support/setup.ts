import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: jest.requireActual('./FakeBottomSheet').FakeBottomSheet,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Only the native module is replaced, so the library's own components render.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

// Jest has no layout, without which a list never mounts more than its first screenful of cards.
jest.mock('../../../src/presentation/components/organisms/Screen/ScreenCardList', () => {
  const { ScreenCardList } = jest.requireActual(
    '../../../src/presentation/components/organisms/Screen/ScreenCardList',
  );
  return {
    ScreenCardList: (props: object) => ScreenCardList({ ...props, initialNumToRender: 30 }),
  };
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => AsyncStorage.clear());

// Many tests fail requests on purpose, and the query store logs each failure.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!/^Query \S+ failed/.test(message)) warn(message, ...details);
});
