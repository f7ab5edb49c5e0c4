import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { closeStocktake } from '@/services/stocktake';

import { liftAllFingers } from './native/touches';
import { phone, resetPhone } from './phone';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock(
  'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent',
  () => jest.requireActual('./native/textInput').textInputModule,
);
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
  () => jest.requireActual('./native/textInput').textInputModule,
);
jest.mock(
  '../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./native/sqlite').sqliteModule,
);
jest.mock(
  '../../../node_modules/expo-camera/build/ExpoCamera',
  () => jest.requireActual('./native/camera').NativeCamera,
);
jest.mock(
  '../../../node_modules/expo-camera/build/ExpoCameraManager',
  () => jest.requireActual('./native/camera').cameraModule,
);
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => {
  const { phone } = jest.requireActual('./phone');
  return {
    activate: async () => void (phone.awake = true),
    deactivate: async () => void (phone.awake = false),
  };
});
jest.mock('expo-file-system', () => jest.requireActual('./native/files').fileSystem);
jest.mock('expo-sharing', () => jest.requireActual('./native/files').sharing);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  resetPhone();
  liftAllFingers();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(async () => {
  cleanup();
  phone.beforeSql = async () => {};
  await closeStocktake();
  jest.clearAllTimers();
  phone.wipe();
});
