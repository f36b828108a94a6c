import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from './CryptoService';

export const expoCryptoService: CryptoService = {
  createUuid: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
