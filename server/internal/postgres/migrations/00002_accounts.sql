-- +goose Up

CREATE TABLE invitations (
    id         uuid NOT NULL,
    org_id     uuid NOT NULL,
    email      text NOT NULL,
    role       text NOT NULL,
    invited_by uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    deleted    boolean NOT NULL,
    revision   bigint NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (invited_by, org_id) REFERENCES members (id, org_id)
);
CREATE INDEX invitations_revision ON invitations (org_id, revision) WHERE revision IS NOT NULL;

-- A token is valid only while token_version equals its member's.
CREATE TABLE refresh_tokens (
    token_hash    bytea PRIMARY KEY,
    member_id     uuid NOT NULL REFERENCES members,
    token_version integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- code_hash is NULL until the mail is sent. invitation_id and org_id are NULL for a code that registers
-- an account or resets a password.
CREATE TABLE verification_codes (
    id                   uuid PRIMARY KEY,
    email                text NOT NULL,
    invitation_id        uuid,
    org_id               uuid,
    code_hash            bytea,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at           timestamptz NOT NULL,
    FOREIGN KEY (invitation_id, org_id) REFERENCES invitations MATCH FULL
);
CREATE INDEX verification_codes_email ON verification_codes (email);

-- A sender claims a row by moving send_after forward, so a crash delays a mail but does not lose it.
CREATE TABLE mail_queue (
    code_id    uuid PRIMARY KEY REFERENCES verification_codes ON DELETE CASCADE,
    send_after timestamptz NOT NULL
);

-- Fixed-window attempt counters, shared by every instance.
CREATE TABLE throttles (
    action        text NOT NULL,
    subject       text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (action, subject)
);
