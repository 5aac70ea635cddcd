export const LOOPBACK_HOST = '127.0.0.1';
export const API_PORT = 8080;
export const EXPO_PORT = 8081;

/** Browsers treat these two names for Expo's web preview as different origins. */
export const DEV_ORIGINS = [
  `http://localhost:${EXPO_PORT}`,
  `http://${LOOPBACK_HOST}:${EXPO_PORT}`,
];
