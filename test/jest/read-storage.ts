import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every key and value of AsyncStorage as one string. */
export async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
