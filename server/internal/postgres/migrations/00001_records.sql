-- +goose Up

-- Keys are (id, org_id), so the database refuses a reference across organisations. Every other index
-- that holds org_id is partial, or the planner scans it for id lookups on a table with no statistics.

CREATE TABLE organisations (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    time_zone  text NOT NULL,
    created_at timestamptz NOT NULL,
    revision   bigint NOT NULL
);

-- Every write to an organisation's records locks this row and stamps the changed rows with its value.
CREATE TABLE revision_counters (
    org_id   uuid PRIMARY KEY REFERENCES organisations,
    revision bigint NOT NULL
);

-- One row per transaction that raised the counter. A cursor names one, which reveals a database restore.
CREATE TABLE commits (
    org_id   uuid NOT NULL REFERENCES organisations,
    revision bigint NOT NULL,
    id       uuid NOT NULL DEFAULT gen_random_uuid(),
    PRIMARY KEY (org_id, revision)
);

-- org_id, role and revision are NULL until the account creates or joins an organisation.
CREATE TABLE members (
    id            uuid PRIMARY KEY,
    org_id        uuid REFERENCES organisations,
    name          text NOT NULL,
    email         text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    token_version integer NOT NULL DEFAULT 0,
    role          text,
    active        boolean NOT NULL DEFAULT true,
    push_token    text,
    revision      bigint,
    UNIQUE (id, org_id),
    CHECK ((org_id IS NULL) = (role IS NULL))
);
CREATE INDEX members_revision ON members (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE sites (
    id             uuid NOT NULL,
    org_id         uuid NOT NULL REFERENCES organisations,
    name           text NOT NULL,
    licence_number text,
    deleted        boolean NOT NULL,
    revision       bigint NOT NULL,
    PRIMARY KEY (id, org_id)
);
CREATE INDEX sites_revision ON sites (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE locations (
    id       uuid NOT NULL,
    org_id   uuid NOT NULL,
    site_id  uuid NOT NULL,
    name     text NOT NULL,
    kind     text NOT NULL,
    deleted  boolean NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (site_id, org_id) REFERENCES sites
);
CREATE INDEX locations_revision ON locations (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE nets (
    id                      uuid NOT NULL,
    org_id                  uuid NOT NULL,
    code                    text NOT NULL,
    normalized_code         text NOT NULL,
    tag_uid                 text,
    name                    text,
    material                text,
    mesh_mm                 double precision,
    circumference_m         double precision,
    depth_m                 double precision,
    manufacturer            text,
    supplier                text,
    serial_number           text,
    purchase_date           date,
    note                    text,
    status                  text NOT NULL,
    status_changed_at       timestamptz,
    site_id                 uuid NOT NULL,
    location_id             uuid NOT NULL,
    location_changed_at     timestamptz,
    test_interval_days      integer,
    treatment_interval_days integer,
    minimum_strength_kg     double precision NOT NULL,
    initial_test_at         timestamptz,
    initial_test_result_kg  double precision,
    initial_treatment_at    timestamptz,
    last_test_at            timestamptz,
    test_result_kg          double precision,
    test_passed             boolean,
    last_treatment_at       timestamptz,
    archived                boolean NOT NULL,
    version                 integer NOT NULL,
    created_at              timestamptz NOT NULL,
    updated_at              timestamptz NOT NULL,
    revision                bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (site_id, org_id) REFERENCES sites,
    FOREIGN KEY (location_id, org_id) REFERENCES locations
);
-- The server computes normalized_code, because lower() depends on the database's locale.
CREATE UNIQUE INDEX nets_code ON nets (normalized_code, org_id) WHERE normalized_code IS NOT NULL;
CREATE UNIQUE INDEX nets_tag_uid ON nets (tag_uid, org_id) WHERE tag_uid IS NOT NULL;
CREATE INDEX nets_location ON nets (location_id);
CREATE INDEX nets_revision ON nets (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE events (
    id                      uuid NOT NULL,
    org_id                  uuid NOT NULL,
    net_id                  uuid NOT NULL,
    type                    text NOT NULL,
    by_member_id            uuid NOT NULL,
    at                      timestamptz NOT NULL,
    received_at             timestamptz NOT NULL,
    net_version             integer,
    status_action           text,
    from_status             text,
    to_status               text,
    from_location_id        uuid,
    to_location_id          uuid,
    chemical                text,
    dosage                  text,
    repair_note             text,
    holes_found             integer,
    repair_finished         boolean,
    breaking_strength_kg    double precision,
    minimum_strength_kg     double precision,
    passed                  boolean,
    note                    text,
    is_history_only         boolean NOT NULL,
    is_failed_test_override boolean NOT NULL,
    voided_at               timestamptz,
    voided_by               uuid,
    void_reason             text,
    revision                bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (net_id, org_id) REFERENCES nets,
    FOREIGN KEY (by_member_id, org_id) REFERENCES members (id, org_id),
    FOREIGN KEY (voided_by, org_id) REFERENCES members (id, org_id),
    FOREIGN KEY (from_location_id, org_id) REFERENCES locations,
    FOREIGN KEY (to_location_id, org_id) REFERENCES locations
);
CREATE INDEX events_net ON events (net_id);
CREATE INDEX events_revision ON events (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE tasks (
    id            uuid NOT NULL,
    org_id        uuid NOT NULL,
    net_id        uuid NOT NULL,
    type          text NOT NULL,
    assignee_id   uuid NOT NULL,
    created_by    uuid NOT NULL,
    created_at    timestamptz NOT NULL,
    due_date      date NOT NULL,
    status        text NOT NULL,
    note          text,
    done_event_id uuid,
    revision      bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (net_id, org_id) REFERENCES nets,
    FOREIGN KEY (assignee_id, org_id) REFERENCES members (id, org_id),
    FOREIGN KEY (created_by, org_id) REFERENCES members (id, org_id),
    FOREIGN KEY (done_event_id, org_id) REFERENCES events
);
CREATE INDEX tasks_net ON tasks (net_id);
CREATE INDEX tasks_revision ON tasks (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE shifts (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    member_id         uuid NOT NULL,
    in_at             timestamptz NOT NULL,
    in_lat            double precision,
    in_lon            double precision,
    out_at            timestamptz,
    out_lat           double precision,
    out_lon           double precision,
    location_denied   boolean NOT NULL,
    original_in_at    timestamptz,
    original_out_at   timestamptz,
    corrected_at      timestamptz,
    corrected_by      uuid,
    correction_reason text,
    revision          bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id),
    FOREIGN KEY (corrected_by, org_id) REFERENCES members (id, org_id),
    CHECK (out_at >= in_at)
);
CREATE UNIQUE INDEX shifts_open ON shifts (member_id) WHERE out_at IS NULL;
CREATE INDEX shifts_revision ON shifts (org_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE alerts (
    id        uuid NOT NULL,
    org_id    uuid NOT NULL,
    member_id uuid NOT NULL,
    kind      text NOT NULL,
    at        timestamptz NOT NULL,
    text      text NOT NULL,
    revision  bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
);
CREATE INDEX alerts_revision ON alerts (org_id, revision) WHERE revision IS NOT NULL;

-- The last organisation-local day on which each member was sent a due summary.
CREATE TABLE due_summaries (
    member_id uuid PRIMARY KEY REFERENCES members,
    sent_date date NOT NULL
);

-- The result of every operation, for idempotent retries. error is NULL for an accepted operation. It is
-- json because jsonb rejects \u0000, which an unknown field's name can contain.
CREATE TABLE outcomes (
    operation_id uuid NOT NULL,
    member_id    uuid NOT NULL REFERENCES members,
    error        json,
    PRIMARY KEY (operation_id, member_id)
);
