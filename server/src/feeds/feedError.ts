export const IS_WEB_PAGE = 'is a web page, not a feed: perhaps a bot challenge or a wrong address';

/** Why a feed could not be fetched or read, in words for the operator. */
export class FeedError extends Error {
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;
  /** There is no feed at this address, as opposed to one that is down, busy or broken for now. */
  readonly isGone: boolean;

  constructor(
    message: string,
    answer: { status?: number; retryAfterMs?: number; isGone?: boolean } = {}
  ) {
    super(message);
    this.status = answer.status;
    this.retryAfterMs = answer.retryAfterMs;
    this.isGone = answer.isGone ?? false;
  }
}
