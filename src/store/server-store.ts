import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Server {
  /** The base URL, with its sub-path and without a trailing slash. */
  url: string;
  name: string;
}

interface ServerState {
  server: Server | null;
}

/** The server chosen on Server Connect. */
export const useServerStore = create<ServerState>()(
  persist((): ServerState => ({ server: null }), {
    name: 'server',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedState) => Object.assign({ server: null }, storedState),
  }),
);

export async function saveServer(server: Server | null): Promise<void> {
  await useServerStore.setState({ server });
}
