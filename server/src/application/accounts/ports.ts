export interface Identity {
  subject: string;
  verifiedEmail: string | null;
  nonce: string | null;
  /** Which of our client ids the token was issued to. */
  clientId?: string;
}

/** For a provider that must be told when an account is deleted. Both calls throw on any failure. */
export interface RefreshTokens {
  /** Trades a sign-in's single-use code. `redirectUri` is given if the sign-in went through the browser. */
  exchange(
    clientId: string,
    code: string,
    redirectUri?: string,
  ): Promise<{ subject: string; refreshToken: string }>;
  revoke(clientId: string, refreshToken: string): Promise<void>;
}

export interface IdentityProvider {
  /** The client id for signing in through the browser. */
  clientId: string;
  authorizationEndpoint: string;
  verify(token: string): Promise<Identity>;
  refreshTokens?: RefreshTokens;
}
