-- A product's key is (marketplace, product_id). Reviews and price points have no foreign key to
-- products, because they can be imported for a product whose page was never fetched.

CREATE TYPE offer_status AS ENUM ('new', 'used', 'unavailable', 'otherCurrency');

CREATE TABLE products (
    marketplace             text COLLATE "C" NOT NULL,
    product_id              text COLLATE "C" NOT NULL,
    title                   text NOT NULL,
    image_source_url        text,
    -- Derived from image_source_url; names the image in our URLs and in the cache.
    image_id                uuid,
    offer_status            offer_status NOT NULL,
    current_price           numeric CHECK (current_price > 0),
    list_price              numeric,
    shown_rating            double precision,
    rating_count            bigint NOT NULL,
    star_histogram          json,
    customers_say           json,
    reviews_require_sign_in boolean NOT NULL,
    -- When the page that gave these values was requested.
    updated_at              timestamptz NOT NULL,

    -- The price check schedule. A NULL next_check_at means that checks have stopped.
    last_shopper_check_at   timestamptz NOT NULL DEFAULT now(),
    is_watched              boolean NOT NULL DEFAULT false,
    -- The last finished check, or the start of the watch if that is later.
    unchecked_since         timestamptz NOT NULL DEFAULT now(),
    next_check_at           timestamptz,
    check_attempt_count     integer NOT NULL DEFAULT 0,

    PRIMARY KEY (marketplace, product_id),
    CHECK ((current_price IS NOT NULL) = (offer_status IN ('new', 'used'))),
    CHECK ((image_source_url IS NULL) = (image_id IS NULL))
);

CREATE INDEX products_by_image ON products (image_id);
CREATE INDEX products_by_check_order ON products (marketplace, is_watched DESC, next_check_at)
    WHERE next_check_at IS NOT NULL;

-- The lowest price of a new offer on each UTC date, in the marketplace's currency.
CREATE TABLE price_points (
    marketplace text COLLATE "C" NOT NULL,
    product_id  text COLLATE "C" NOT NULL,
    date        date NOT NULL,
    price       numeric NOT NULL CHECK (price > 0),
    is_imported boolean NOT NULL,
    PRIMARY KEY (marketplace, product_id, date) INCLUDE (price)
);

-- A copy of each product's past year in one row, which the triggers below keep current. Reports
-- and watchlists read it, because reading 365 rows takes longer than all the rest of a request.
CREATE TABLE recent_prices (
    marketplace        text COLLATE "C" NOT NULL,
    product_id         text COLLATE "C" NOT NULL,
    -- The date of the first point ever.
    history_start_date date,
    first_date         date NOT NULL DEFAULT current_date,
    -- An array with an item per date from first_date: a decimal string, or null for a gap.
    daily_prices       json NOT NULL DEFAULT '[]',
    PRIMARY KEY (marketplace, product_id)
);

CREATE FUNCTION refresh_recent_prices() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    key record;
BEGIN
    FOR key IN SELECT DISTINCT marketplace, product_id FROM changed_points ORDER BY 1, 2 LOOP
        -- Takes the row's lock, so that the next statement sees the points of an earlier writer.
        INSERT INTO recent_prices (marketplace, product_id) VALUES (key.marketplace, key.product_id)
        ON CONFLICT (marketplace, product_id) DO UPDATE SET daily_prices = '[]' WHERE false;

        WITH points AS NOT MATERIALIZED (
            SELECT date, price FROM price_points
            WHERE marketplace = key.marketplace AND product_id = key.product_id
        ), span AS (
            SELECT min(date) AS start_date, greatest(min(date), current_date - 370) AS first_date,
                max(date) AS last_date
            FROM points
        )
        UPDATE recent_prices SET
            history_start_date = span.start_date,
            first_date = span.first_date,
            daily_prices = to_json(ARRAY(
                SELECT (SELECT price::text FROM points WHERE date = span.first_date + index)
                FROM generate_series(0, span.last_date - span.first_date) AS index))
        FROM span
        WHERE marketplace = key.marketplace AND product_id = key.product_id;
    END LOOP;
    RETURN NULL;
END
$$;

CREATE TRIGGER after_insert AFTER INSERT ON price_points
    REFERENCING NEW TABLE AS changed_points EXECUTE FUNCTION refresh_recent_prices();
CREATE TRIGGER after_update AFTER UPDATE ON price_points
    REFERENCING NEW TABLE AS changed_points EXECUTE FUNCTION refresh_recent_prices();
CREATE TRIGGER after_delete AFTER DELETE ON price_points
    REFERENCING OLD TABLE AS changed_points EXECUTE FUNCTION refresh_recent_prices();

-- Queries select a row of this view as one value. ProductRow has the same fields in the same order.
CREATE VIEW product_details AS
SELECT marketplace, product_id, title, image_id, offer_status, current_price, list_price,
    shown_rating, rating_count, star_histogram, customers_say, reviews_require_sign_in, updated_at,
    history_start_date, first_date, daily_prices
FROM products LEFT JOIN recent_prices USING (marketplace, product_id);

-- Stars, date, title and text never change, because stored analyses refer to them. An edited
-- review is a new row that supersedes the rows with the same storefront_id.
CREATE TABLE reviews (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    marketplace       text COLLATE "C" NOT NULL,
    product_id        text COLLATE "C" NOT NULL,
    -- The store's review ID; NULL for a review that was only imported.
    storefront_id     text COLLATE "C",
    -- Hashed; NULL when the source names no reviewer.
    reviewer_id       text COLLATE "C",
    -- A hash of the normalized text.
    text_fingerprint  bigint NOT NULL,
    stars             smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
    date              date NOT NULL,
    title             text NOT NULL,
    text              text NOT NULL,
    helpful_votes     integer NOT NULL CHECK (helpful_votes >= 0),
    verified_purchase boolean NOT NULL,
    is_superseded     boolean NOT NULL DEFAULT false
);

CREATE INDEX reviews_by_content ON reviews (marketplace, product_id, date, text_fingerprint);
CREATE INDEX reviews_by_storefront_id ON reviews (marketplace, product_id, storefront_id)
    WHERE storefront_id IS NOT NULL;
CREATE INDEX reviews_by_reviewer ON reviews (reviewer_id) WHERE reviewer_id IS NOT NULL;

CREATE TYPE storefront_outcome AS ENUM (
    'ok', 'notFound', 'blocked', 'unreadable', 'timeout', 'error'
);

-- The request rate and the pause after blocks, shared by all instances. A scope is a marketplace
-- code or the short-link hosts. Unlogged, because each store request writes here.
CREATE UNLOGGED TABLE storefront_throttles (
    scope                   text PRIMARY KEY,
    next_request_at         timestamptz NOT NULL,
    consecutive_block_count integer NOT NULL DEFAULT 0,
    paused_until            timestamptz NOT NULL DEFAULT 'epoch',
    -- Newest first.
    latest_outcomes         storefront_outcome[] NOT NULL DEFAULT '{}'
);
