import type { Alert } from '@evenbrief/core/contract/alert';

export interface AlertChannel {
  /** Asks for permission if it has not been given. Null means that it was denied. */
  register(): Promise<string | null>;
  /** Whether the system lets alerts show. It never prompts. */
  isAllowed(): Promise<boolean>;
  /** Calls `handler` when the reader opens an alert. Returns a function that unsubscribes. */
  onReceive(handler: (alert: Alert) => void): () => void;
  setEnabled(enabled: boolean): Promise<void>;
}
