import type { TokenPair } from '@cabsight/contract';

import { toApiError } from './ApiError';
import { postRefresh } from './authApi';
import type { HttpConfig } from './httpClient';

/** One session's current tokens. */
export class SessionTokens {
  private pendingRefresh: Promise<void> | null = null;

  /** `onChange` receives each new pair, or null if the server refuses the refresh token. */
  constructor(
    private readonly config: HttpConfig,
    public current: TokenPair,
    private readonly onChange: (tokens: TokenPair | null) => void,
  ) {}

  /** Concurrent callers share one request. */
  refresh(): Promise<void> {
    this.pendingRefresh ??= this.requestTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestTokens(): Promise<void> {
    try {
      this.current = await postRefresh(this.config, this.current.refreshToken);
    } catch (error) {
      if (toApiError(error).kind === 'unauthorized') this.onChange(null);
      throw error;
    }
    this.onChange(this.current);
  }
}
