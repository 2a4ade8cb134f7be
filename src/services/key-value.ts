import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The part of async-storage that the app uses. Secrets are kept behind the same calls. */
export interface KeyValue {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const expoSecrets: KeyValue = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
