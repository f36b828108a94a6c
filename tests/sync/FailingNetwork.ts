import { setTimeout as waitRealTime } from 'node:timers/promises';

import { AxiosError } from 'axios';
import { createDecoder, createSigner } from 'fast-jwt';

import { RequestTracker } from '@dev/node/RequestTracker';

function waitSimulatedTime(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function buildResponse(request, status, headers = {}) {
  return { status, headers, data: '<html>Please wait</html>', statusText: '', config: request };
}

function buildStatusError(request, status, headers?) {
  const response = buildResponse(request, status, headers);
  return new AxiosError(`Status ${status}`, undefined, request, undefined, response);
}

/** A proxy for the real server that gives each request the next of `outcomes`. */
export class FailingNetwork {
  requests = new RequestTracker();
  /** The requests that timed out on the phone, and have yet to reach the server. */
  lateRequestCount = 0;
  private usedTokens = new Set();
  private expiredTokens = new Set();
  private pendingRestart = null;

  constructor(
    private server,
    private outcomes,
    private killApp,
  ) {}

  adapter = (request) => {
    const outcome = this.outcomes.shift() ?? { kind: 'deliver' };
    return this.applyOutcome(request, outcome);
  };

  stopFailing() {
    this.outcomes = [];
  }

  /** Expires every access token that the app has used so far. */
  expireAccessTokens() {
    this.expiredTokens = new Set(this.usedTokens);
  }

  private async applyOutcome(request, { kind, size }) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    switch (kind) {
      case 'deliver':
        return this.sendRequest(request);
      case 'delayResponse':
        return this.sendRequest(request).finally(() => waitSimulatedTime(size * 1_000));
      case 'dropRequest':
        throw networkError;
      case 'loseResponse':
        await Promise.allSettled([this.sendRequest(request)]);
        throw networkError;
      case 'timeOut':
        this.sendLate(request, size * 10_000);
        await waitSimulatedTime(request.timeout);
        throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, request);
      case 'rateLimit':
        throw buildStatusError(request, 429, { 'retry-after': String(size * 5) });
      case 'serverError':
        throw buildStatusError(request, 500 + (size % 5));
      case 'htmlPage':
        return buildResponse(request, 200);
      case 'killAppAfterCommit':
        return this.sendRequest(request).finally(this.killApp);
      case 'killServer':
        return this.requests.wrapAdapter(() => this.sendDuringRestart(request, size))(request);
    }
  }

  /** The server's clock is real, so a token expires by being signed again with a past `exp`. */
  private getWireHeaders({ headers }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    if (token) this.usedTokens.add(token);
    if (!this.expiredTokens.has(token)) return headers;

    const signToken = createSigner({ key: this.server.environment.JWT_SECRET });
    const expiredToken = signToken({ ...createDecoder()(token), exp: 1 });
    return headers.concat({ Authorization: `Bearer ${expiredToken}` });
  }

  private async sendRequest(request) {
    const sendTracked = this.requests.wrapAdapter(this.server.http.adapter);
    try {
      return await sendTracked({ ...request, headers: this.getWireHeaders(request) });
    } catch (error) {
      // The app retries a 401 from this config, so it must be the one that the app sent.
      if (error.response) error.response.config = request;
      throw error;
    }
  }

  /** The request may arrive after later ones, with an older revision or refresh token. */
  private async sendLate(request, delayMs) {
    this.lateRequestCount += 1;
    await waitSimulatedTime(delayMs);
    await Promise.allSettled([this.sendRequest(request)]);
    this.lateRequestCount -= 1;
  }

  private async sendDuringRestart(request, killDelayMs) {
    const response = this.sendRequest(request);
    this.pendingRestart ??= this.restartServer(killDelayMs);
    await Promise.all([Promise.allSettled([response]), this.pendingRestart]);
    return response;
  }

  private async restartServer(killDelayMs) {
    await waitRealTime(killDelayMs);
    await this.server.stop('SIGKILL');
    await this.server.start();
    this.pendingRestart = null;
  }
}
