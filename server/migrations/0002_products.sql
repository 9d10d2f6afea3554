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
    star_histogram          jsonb,
    customers_say           jsonb,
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
