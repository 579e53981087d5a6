CREATE TYPE reveal_style AS ENUM (
    'golden', 'frost', 'northern_lights', 'candy_cane', 'fireside', 'starry_night'
);

CREATE TYPE join_request_status AS ENUM ('pending', 'approved', 'declined');

CREATE TABLE groups (
    id uuid PRIMARY KEY,
    join_code text NOT NULL UNIQUE,
    name text NOT NULL,
    budget_cents integer NOT NULL,
    currency text NOT NULL,
    exchange_date date NOT NULL,
    reveal_style reveal_style NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    draw_id uuid,
    drawn_at timestamptz,
    CHECK ((draw_id IS NULL) = (drawn_at IS NULL))
);

CREATE INDEX ON groups (expires_at);

-- One row for each secret that was registered in a group.
CREATE TABLE devices (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    secret_hash bytea NOT NULL,
    device_id uuid NOT NULL,
    is_organizer boolean NOT NULL,
    -- The participant of a revoked claim. Not a foreign key: it outlives the participant.
    revoked_participant_id uuid,
    PRIMARY KEY (group_id, secret_hash)
);

CREATE INDEX ON devices (secret_hash);

CREATE TABLE participants (
    id uuid PRIMARY KEY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    insertion_order bigint GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    name_key text NOT NULL,
    claim_secret_hash bytea,
    push_token text,
    photo_id uuid UNIQUE,
    seen boolean NOT NULL DEFAULT false,
    wish_items text[] NOT NULL DEFAULT '{}',
    UNIQUE (group_id, name_key),
    UNIQUE (group_id, claim_secret_hash),
    FOREIGN KEY (group_id, claim_secret_hash) REFERENCES devices DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE exclusions (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    id uuid NOT NULL,
    insertion_order bigint GENERATED ALWAYS AS IDENTITY,
    a_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
    b_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
    PRIMARY KEY (group_id, id),
    CHECK (a_id <> b_id)
);

CREATE UNIQUE INDEX exclusions_pair_key ON exclusions (least(a_id, b_id), greatest(a_id, b_id));
CREATE INDEX ON exclusions (a_id);
CREATE INDEX ON exclusions (b_id);

CREATE TABLE assignments (
    giver_id uuid PRIMARY KEY REFERENCES participants ON DELETE CASCADE,
    receiver_id uuid NOT NULL UNIQUE REFERENCES participants ON DELETE CASCADE,
    id uuid NOT NULL,
    CHECK (giver_id <> receiver_id)
);

CREATE TABLE join_requests (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    id uuid NOT NULL,
    insertion_order bigint GENERATED ALWAYS AS IDENTITY,
    secret_hash bytea NOT NULL,
    name text NOT NULL,
    status join_request_status NOT NULL DEFAULT 'pending',
    PRIMARY KEY (group_id, id),
    UNIQUE (group_id, secret_hash),
    FOREIGN KEY (group_id, secret_hash) REFERENCES devices ON DELETE CASCADE
);

-- Photo files that no participant references. A row is written before its file can become
-- unreferenced and is removed after the file, so a crash at any point leaves no untracked file.
CREATE TABLE photo_deletions (
    photo_id uuid PRIMARY KEY,
    group_id uuid NOT NULL,
    due_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON photo_deletions (group_id);

CREATE FUNCTION enqueue_photo_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO photo_deletions (photo_id, group_id) VALUES (OLD.photo_id, OLD.group_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER photo_replaced AFTER UPDATE OF photo_id ON participants
FOR EACH ROW WHEN (OLD.photo_id IS NOT NULL AND OLD.photo_id IS DISTINCT FROM NEW.photo_id)
EXECUTE FUNCTION enqueue_photo_deletion();

CREATE TRIGGER photo_owner_deleted AFTER DELETE ON participants
FOR EACH ROW WHEN (OLD.photo_id IS NOT NULL)
EXECUTE FUNCTION enqueue_photo_deletion();
