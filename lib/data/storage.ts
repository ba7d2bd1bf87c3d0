import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeLock } from './other-tabs';
import { Repository } from './repository';

export const storage = new Repository(AsyncStorage, writeLock);
