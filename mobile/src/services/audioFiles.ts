/** Brief audio kept on the phone, by brief id. */
export interface AudioFiles {
  /** The briefs whose audio is here in full. */
  list(): Promise<string[]>;
  /** An address that the player can open without a connection, or null. */
  locate(briefId: string): Promise<string | null>;
  /** Rejects, and keeps nothing, unless the answer is a success of exactly `bytes` bytes. */
  download(briefId: string, url: string, bytes: number): Promise<void>;
  remove(briefId: string): Promise<void>;
}
