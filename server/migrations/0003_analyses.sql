CREATE TYPE analysis_status AS ENUM ('pending', 'ready', 'failed');
CREATE TYPE analysis_stage AS ENUM ('fetchingProduct', 'readingReviews', 'scoring');
CREATE TYPE analysis_error AS ENUM (
    'productUnavailable', 'storefrontBlocked', 'storefrontUnavailable', 'internal'
);

-- A pending row is also the worker's job.
CREATE TABLE analyses (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    marketplace          text COLLATE "C" NOT NULL,
    requested_product_id text COLLATE "C" NOT NULL,
    -- The requested product until the row is ready, then the product that the store served.
    product_id           text COLLATE "C" NOT NULL,
    status               analysis_status NOT NULL DEFAULT 'pending',
    stage                analysis_stage DEFAULT 'fetchingProduct',
    error                analysis_error,
    review_count         integer NOT NULL DEFAULT 0,
    -- json, not jsonb: the value is only read whole, which for json needs no conversion.
    result               json,
    created_at           timestamptz NOT NULL DEFAULT now(),
    completed_at         timestamptz,
    deadline_at          timestamptz NOT NULL,
    -- The fencing token: only the worker that holds the latest attempt can write to the row.
    attempt_count        integer NOT NULL DEFAULT 0,
    lease_expires_at     timestamptz NOT NULL DEFAULT now(),

    CHECK ((status = 'pending') = (stage IS NOT NULL)),
    CHECK ((status = 'pending') = (completed_at IS NULL)),
    CHECK ((status = 'ready') = (result IS NOT NULL)),
    CHECK ((status = 'failed') = (error IS NOT NULL))
);

CREATE UNIQUE INDEX analyses_pending ON analyses (marketplace, requested_product_id)
    WHERE status = 'pending';
CREATE INDEX analyses_ready_by_requested_product
    ON analyses (marketplace, requested_product_id, completed_at DESC) WHERE status = 'ready';
CREATE INDEX analyses_ready_by_product
    ON analyses (marketplace, product_id, completed_at DESC) WHERE status = 'ready';

-- What a page shows of a review's row. ReviewRow has the same fields in the same order.
CREATE TYPE review_row AS (
    id bigint, stars smallint, date date, title text, text text, verified_purchase boolean
);

CREATE FUNCTION read_review_rows(review_ids bigint[]) RETURNS review_row[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(
        SELECT (id, stars, date, title, text, verified_purchase)::review_row FROM reviews
        WHERE id = ANY (review_ids));
END
$$;

-- Every page of every review list of an analysis, written once with the result. Reading a page
-- costs the same at any depth and review count, and later reviews cannot shift it.
CREATE TABLE review_pages (
    analysis_id uuid NOT NULL REFERENCES analyses ON DELETE CASCADE,
    -- The filter and the sort, such as 'unflagged/newest'.
    list_key    text COLLATE "C" NOT NULL,
    page_index  integer NOT NULL,
    total_count integer NOT NULL,
    -- In list order.
    review_ids  bigint[] NOT NULL,
    -- Parallel to review_ids: each review's votes, flags and topics.
    entries     json NOT NULL,
    -- A copy of the reviews, in the first page of the default list only. Every visit opens that
    -- page, and reading one value takes a third of the time of 50 index lookups.
    review_rows review_row[],
    PRIMARY KEY (analysis_id, list_key, page_index)
);

-- Decompression would take back much of that gain.
ALTER TABLE review_pages ALTER review_rows SET STORAGE EXTERNAL;
