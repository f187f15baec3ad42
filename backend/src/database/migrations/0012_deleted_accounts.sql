-- The tokens of deleted accounts, with no link to a user. A phone that presents one clears its
-- storage, which it keeps after any other rejected token.
CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
