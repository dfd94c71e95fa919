import { randomUUID } from 'expo-crypto';

import type { Clock, IdGenerator } from '../types';

export const clock: Clock = { getCurrentTime: () => new Date() };

export const idGenerator: IdGenerator = { createId: () => randomUUID() };
