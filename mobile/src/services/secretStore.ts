/** Protected storage for the app's one secret: the reader's key, with the address it belongs to. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
