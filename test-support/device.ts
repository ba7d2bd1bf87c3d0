import * as fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: jest.requireActual('./fake-store').deviceStore,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

fc.configureGlobal({ seed: 1744, numRuns: 300 });
