-- An account at an OpenID provider, linked through an address that the provider verified.
CREATE TABLE identities (
  issuer text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  account_id bigint NOT NULL REFERENCES accounts,
  -- A compact JWE, kept only so that the grant can be revoked.
  encrypted_refresh_token text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX identities_account_id_idx ON identities (account_id);

-- A sign-in that waits for the provider's callback.
CREATE TABLE authorization_requests (
  state_hash bytea PRIMARY KEY,
  provider_id text NOT NULL,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  locale text NOT NULL CHECK (locale IN ('tr', 'en')),
  expires_at timestamptz NOT NULL
);

-- A sign-in that waits for the app's PKCE verifier.
CREATE TABLE exchange_codes (
  code_hash bytea PRIMARY KEY,
  code_challenge text NOT NULL,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
