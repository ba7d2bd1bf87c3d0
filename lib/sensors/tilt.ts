import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { SAMPLE_MS, type TiltSensor } from './tilt-sensor';

/** iOS reports gravity itself, and Android the push against it. */
const SIGN = Platform.OS === 'ios' ? -1 : 1;

export const tilt: TiltSensor = {
  request: async () => ((await Accelerometer.isAvailableAsync()) ? 'granted' : 'missing'),

  watch(onSample) {
    Accelerometer.setUpdateInterval(SAMPLE_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      onSample({ x: SIGN * x, y: SIGN * y, z: SIGN * z }),
    );
    return () => subscription.remove();
  },
};
