export interface Identity {
  subject: string;
  verifiedEmail: string | null;
  nonce: string | null;
}

export interface IdentityProvider {
  clientId: string;
  authorizationEndpoint: string;
  verify(token: string): Promise<Identity>;
}
