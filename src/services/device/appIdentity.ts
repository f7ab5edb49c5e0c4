import Constants from 'expo-constants';

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';
