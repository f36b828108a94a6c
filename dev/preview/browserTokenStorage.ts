import type { TokenStorage } from '@/services/tokenStorage/TokenStorage';

const STORAGE_KEY = 'cabsight.session';

/** A browser has no keychain. */
export const browserTokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveSession: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(STORAGE_KEY),
};
