import AsyncStorage from '@react-native-async-storage/async-storage';

/** The parsed value, or undefined when it is absent, unreadable or not JSON. */
export async function readStoredJson(storageKey: string): Promise<unknown> {
  try {
    const text = await AsyncStorage.getItem(storageKey);
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
