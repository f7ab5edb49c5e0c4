import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { closeStocktake } from '@/services/stocktake';
import { createScratch } from '@/testing/scratch';

import { phone, resetPhone } from './phone';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => ({
  __esModule: true,
  default: jest.requireActual('./textInput').TextInput,
}));
jest.mock('expo-sqlite', () => jest.requireActual('./nativeModules').sqlite);
jest.mock('expo-camera', () => jest.requireActual('./nativeModules').camera);
jest.mock('expo-keep-awake', () => jest.requireActual('./nativeModules').keepAwake);
jest.mock('expo-file-system', () => jest.requireActual('./nativeModules').fileSystem);
jest.mock('expo-sharing', () => jest.requireActual('./nativeModules').sharing);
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

let scratch;

beforeEach(async () => {
  scratch = createScratch();
  resetPhone(scratch.folder);
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(async () => {
  cleanup();
  phone.beforeSql = async () => {};
  await closeStocktake();
  scratch.remove();
});
