-- The status is derived: triggered if triggered_at is set, otherwise watching if the device has a
-- push token, otherwise paused.
CREATE TABLE alerts (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    device_id       uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    marketplace     text COLLATE "C" NOT NULL,
    product_id      text COLLATE "C" NOT NULL,
    target_price    numeric NOT NULL CHECK (target_price > 0),
    created_at      timestamptz NOT NULL DEFAULT now(),
    triggered_at    timestamptz,
    triggered_price numeric,

    UNIQUE (device_id, marketplace, product_id),
    FOREIGN KEY (marketplace, product_id) REFERENCES products,
    CHECK ((triggered_at IS NULL) = (triggered_price IS NULL))
);

CREATE INDEX alerts_by_product ON alerts (marketplace, product_id);

-- The outbox: a row is written in the transaction that triggers its alert, and is delivered until
-- the app acknowledges it.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    alert_id        uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    price           numeric NOT NULL,
    target_price    numeric NOT NULL,
    created_at      timestamptz NOT NULL DEFAULT now(),
    acknowledged_at timestamptz
);

CREATE INDEX notifications_by_alert ON notifications (alert_id);
