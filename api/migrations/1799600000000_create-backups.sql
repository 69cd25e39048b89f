-- Up Migration

CREATE TABLE backups (
  id text COLLATE "C" PRIMARY KEY,
  verifier_hash bytea,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_upload_at timestamptz,
  -- Sum of the sizes of this backup's files where is_committed is false.
  uncommitted_bytes bigint NOT NULL DEFAULT 0
);

-- The current revision of each backup.
CREATE TABLE revisions (
  backup_id text COLLATE "C" PRIMARY KEY REFERENCES backups ON DELETE CASCADE,
  revision_id text NOT NULL,
  encrypted_document bytea NOT NULL,
  committed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE files (
  backup_id text COLLATE "C" NOT NULL REFERENCES backups ON DELETE CASCADE,
  name text COLLATE "C" NOT NULL,
  content bytea NOT NULL,
  is_committed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (backup_id, name)
);

-- Ciphertext is incompressible, so skip TOAST compression.
ALTER TABLE revisions ALTER encrypted_document SET STORAGE EXTERNAL;
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;

-- The schema that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, files, revisions, backups;
