// Replaces only the native side of libraries. The app's own adapters and services run unmocked.
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./mocks/dateTimePicker'),
);
jest.mock('react-native-maps', () => jest.requireActual('./mocks/reactNativeMaps'));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/expoNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./mocks/expoSecureStore'));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(() => jest.requireActual('../support/sqlJsDriver').openSqlJsDriver()),
}));

jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => nodeCrypto.randomUUID(),
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, options) =>
      nodeCrypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => {
    const { File, Paths } = jest.requireActual('expo-file-system');
    const file = new File(Paths.cache, 'capture.png');
    file.create({ overwrite: true });
    return file.uri;
  }),
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      executionEnvironment: 'bare',
      expoConfig: { scheme: 'taperline' },
    },
  };
});

// With a global `Buffer`, this package assumes Node's `TextDecoder`, but the presets install Expo's.
// Loading it without `Buffer` selects the code that runs on a phone.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const actual = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return actual;
});

configure({ asyncUtilTimeout: 20_000 });

const consoleError = jest.spyOn(console, 'error');

// Sync and SQLite update state in the background, where no `act` call can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const loggedErrors = consoleError.mock.calls.map((args) => format(...args));
  jest.clearAllMocks();
  expect(loggedErrors).toEqual([]);
});
