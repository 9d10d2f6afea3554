-- A device's activity is recorded by date or whole hour. An exact time could be matched with
-- analyses.created_at, which would link a device to the products that it checked.

CREATE TYPE platform AS ENUM ('ios', 'android');

CREATE TABLE devices (
    id                uuid PRIMARY KEY,
    platform          platform NOT NULL,
    push_token        text,
    analytics_opt_out boolean NOT NULL,
    created_at        timestamptz NOT NULL DEFAULT date_trunc('hour', now()),
    last_seen_date    date NOT NULL DEFAULT current_date
);

CREATE TYPE event_name AS ENUM (
    'appOpened', 'checkStarted', 'checkCompleted', 'checkFailed', 'shareReceived', 'reviewsViewed',
    'priceChartViewed', 'alertSaved', 'alertDeleted', 'storeOpened', 'reportShared',
    'notificationOpened'
);

CREATE TABLE events (
    device_id   uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    date        date NOT NULL DEFAULT current_date,
    name        event_name NOT NULL,
    event_count bigint NOT NULL DEFAULT 1,
    PRIMARY KEY (device_id, date, name)
);

-- One fixed-window counter per subject: a client address or a device.
CREATE TABLE rate_limit_counters (
    subject       text PRIMARY KEY,
    window_end    timestamptz NOT NULL,
    request_count integer NOT NULL
);
