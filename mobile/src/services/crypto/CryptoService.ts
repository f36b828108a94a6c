export interface CryptoService {
  createUuid(): string;
  /** Resolves to the SHA-256 of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}
