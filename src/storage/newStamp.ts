import { randomUUID } from 'expo-crypto';

/** The id and instant of a record that the user makes now. */
export const newStamp = () => ({ id: randomUUID(), createdAt: Date.now() });
