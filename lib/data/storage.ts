import { writeLock } from './other-tabs';
import { platformStore } from './platform-store';
import { Repository } from './repository';

export const storage = new Repository(platformStore, writeLock);
