import { sql, type Migration } from 'kysely';

const INITIAL_SCHEMA = sql`
  create table shops (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    login text not null unique,
    password_hash text not null
  );

  create table console_sessions (
    token_hash bytea primary key,
    shop_id uuid not null references shops on delete cascade,
    expires_at timestamptz not null
  );

  create table pairing_codes (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    code text not null unique,
    shop_id uuid not null references shops on delete cascade,
    ticket text not null,
    is_reusable boolean not null,
    expires_at timestamptz not null,
    revoked_at timestamptz,
    session_id uuid
  );
  create index on pairing_codes (shop_id, sequence_number);

  create table submissions (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    shop_id uuid not null references shops on delete cascade,
    code text not null,
    ticket text not null,
    payload_hash bytea not null,
    payload text not null,
    overview text not null,
    received_at timestamptz not null default now(),
    unique (payload_hash, shop_id)
  );
  create index on submissions (shop_id, sequence_number);

  -- The columns are those of rate-limiter-flexible.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;

export const initialSchema: Migration = {
  up: async database => {
    await INITIAL_SCHEMA.execute(database);
  },
};
