import type { Generated } from 'kysely';

interface ShopsTable {
  id: Generated<string>;
  name: string;
  login: string;
  password_hash: string;
}

interface ConsoleSessionsTable {
  token_hash: Buffer;
  shop_id: string;
  expires_at: Date;
}

export interface PairingCodesTable {
  id: Generated<string>;
  /** Orders the rows for paging. */
  sequence_number: Generated<string>;
  code: string;
  shop_id: string;
  ticket: string;
  is_reusable: boolean;
  expires_at: Date;
  revoked_at: Date | null;
  /** The session that a single-use code serves, once one has been sent with it. */
  session_id: string | null;
  /** Identifies the form submission that issued the code, so that repeating it issues no other. */
  request_key: string | null;
}

/** One row per code and payload. */
interface SubmissionsTable {
  id: Generated<string>;
  /** The order of arrival. */
  sequence_number: Generated<string>;
  shop_id: string;
  code: string;
  ticket: string;
  session_id: string;
  revision: number | null;
  search_text: string;
  payload_hash: Buffer;
  /** JSON as text, because `jsonb` refuses the NUL and the lone surrogates that a note can hold. */
  payload: string;
  received_at: Generated<Date>;
}

export interface DatabaseSchema {
  shops: ShopsTable;
  console_sessions: ConsoleSessionsTable;
  pairing_codes: PairingCodesTable;
  submissions: SubmissionsTable;
}
