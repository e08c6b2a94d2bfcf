export interface DownloadRequest {
  url: string;
  bytes: number;
  signal: AbortSignal;
  /** Called whenever more of the file has arrived. */
  onProgress(): void;
}

/** Brief audio kept on the phone, by brief id. */
export interface AudioFiles {
  /** The briefs whose audio is here in full. */
  list(): Promise<string[]>;
  /** An address that the player can open without a connection, or null. */
  locate(briefId: string): Promise<string | null>;
  /**
   * Rejects unless the answer is a success of exactly `bytes` bytes. A download that fails leaves
   * nothing of its own, and does not touch a copy that is already here.
   */
  download(briefId: string, request: DownloadRequest): Promise<void>;
  remove(briefId: string): Promise<void>;
}
