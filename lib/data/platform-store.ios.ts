import AsyncStorage from '@react-native-async-storage/async-storage';

import { withAtomicWrites } from './atomic-writes';
import type { KeyValueStore } from './repository';

export const platformStore: KeyValueStore = withAtomicWrites(AsyncStorage);
