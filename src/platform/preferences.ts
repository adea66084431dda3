import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage is not encrypted, so nothing kept here holds an answer, a note or an address. */
export async function readPreference<Value>(name: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(name)) ?? 'null') as Value | null;
}

export const writePreference = (name: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(name, JSON.stringify(value));

export const removePreference = (name: string): Promise<void> => AsyncStorage.removeItem(name);

export const preferenceNames = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();
