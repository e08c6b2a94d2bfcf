/** What came of trying one part of the set-up. A failure's lines say what to do. */
export interface Finding {
  part: string;
  outcome: 'ok' | 'failed' | 'skipped';
  lines: string[];
}
