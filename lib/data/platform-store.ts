import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './repository';

export const platformStore: KeyValueStore = AsyncStorage;
