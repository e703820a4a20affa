CREATE TABLE entitlements (
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- Apple's original transaction id, or Google Play's purchase token.
  purchase_id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  product_id text NOT NULL,
  purchase_token text NOT NULL,
  acknowledged boolean NOT NULL,
  verified_at timestamptz NOT NULL,
  PRIMARY KEY (platform, purchase_id)
);
CREATE INDEX ON entitlements (account_id);

-- Outlives accounts, because a receipt that was signed before its refund still verifies.
CREATE TABLE refunds (
  platform text NOT NULL,
  purchase_id text NOT NULL,
  reversed boolean NOT NULL,
  decided_at timestamptz NOT NULL,
  PRIMARY KEY (platform, purchase_id)
);

CREATE VIEW active_entitlements AS
SELECT entitlements.*
FROM entitlements LEFT JOIN refunds USING (platform, purchase_id)
WHERE refunds.reversed IS NOT FALSE;
