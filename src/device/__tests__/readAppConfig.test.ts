import Constants from 'expo-constants';

import { readAppConfig } from '../readAppConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const BASE_CONFIG = { name: 'Netloft', slug: 'netloft', version: '1.2.3' };

it('returns the version and the API address of the build', () => {
  Constants.expoConfig = { ...BASE_CONFIG, extra: { apiBaseUrl: 'https://netloft.example.com' } };

  expect(readAppConfig()).toEqual({
    appVersion: '1.2.3',
    apiBaseUrl: 'https://netloft.example.com',
  });
});

it('names the variable when the build has no API address', () => {
  Constants.expoConfig = { ...BASE_CONFIG, extra: {} };

  expect(readAppConfig).toThrow('NETLOFT_API_URL');
});
