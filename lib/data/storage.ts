import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeLock } from './other-copies';
import { Repository } from './repository';

export const storage = new Repository(AsyncStorage, writeLock);
