const listeners = new Set<(reading: object) => void>();

/** Stands in for expo-sensors' Accelerometer. A test calls its `listeners` to give a reading. */
export const accelerometer = {
  listeners,
  isAvailableAsync: jest.fn(async () => true),
  setUpdateInterval: jest.fn(),
  addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
