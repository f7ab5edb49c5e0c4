import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { createVibrator, vibrate } from '@/services/device/vibration';
import { closeStocktake } from '@/services/stocktake';

import { measuring } from './native/boxes';
import { liftAllFingers } from './native/touches';
import { mount } from './native/views';
import { resetWindow } from './native/window';
import { startYoga } from './native/yoga';
import { phone, resetPhone } from './phone';

jest.unmock('react-native/Libraries/Modal/Modal');
jest.unmock('react-native/Libraries/Components/ScrollView/ScrollView');
jest.mock(
  'react-native/Libraries/Components/ScrollView/ScrollViewCommands',
  () => jest.requireActual('./native/scrollView').scrollCommandsModule,
);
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
jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock(
  'react-native/Libraries/Vibration/NativeVibration',
  () => jest.requireActual('./native/vibration').vibrationModule,
);
jest.mock(
  '../../../node_modules/expo-haptics/src/ExpoHaptics',
  () => jest.requireActual('./native/vibration').hapticsModule,
);
jest.mock('@/services/device/vibration', () => ({
  ...jest.requireActual('@/services/device/vibration'),
  vibrate: jest.fn(),
}));
jest.mock('expo-symbols', () => ({
  SymbolView: ({ size = 24, style }) =>
    jest.requireActual('react').createElement('Symbol', {
      style: [{ width: size, height: size }, style],
    }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

Object.assign(View.prototype, measuring);
Object.assign(Text.prototype, measuring);

beforeAll(startYoga);

beforeEach(async () => {
  resetPhone();
  vibrate.mockImplementation(createVibrator());
  resetWindow();
  liftAllFingers();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(async () => {
  cleanup();
  mount(null);
  phone.beforeSql = async () => {};
  await closeStocktake();
  jest.clearAllTimers();
  phone.wipe();
});
