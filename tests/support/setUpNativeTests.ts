import { configure } from '@testing-library/react-native';

// A condition normally holds within milliseconds. The timeout allows for a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// The test renderer measures nothing, and FlashList renders no rows without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// The app talks to a real server here, so its state changes at any moment and not only inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// @react-navigation/stack 7 reads this deprecated React Native export when it is imported.
const printWarning = console.warn;
console.warn = (message: unknown, ...args: unknown[]) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...args);
};
