import { APPLE_MODEL_COLUMNS, APPLE_MODEL_ROWS } from './appleModelTable';

export interface AppleModel {
  name: string;
  /** Confirmed facts only: an unconfirmed part has no entry. */
  hardware: Partial<Record<(typeof APPLE_MODEL_COLUMNS)[number], boolean>>;
}

export function findAppleModel(modelId: string | null): AppleModel | null {
  if (modelId === null) return null;
  // Some iPad Pro identifiers carry a board suffix.
  const identifier = modelId.replace(/-[AB]$/, '');
  const row = APPLE_MODEL_ROWS.find(([, , identifiers]) =>
    identifiers.split(' ').includes(identifier)
  );
  if (row === undefined) return null;

  const [flags, name] = row;
  const hardware: AppleModel['hardware'] = {};
  APPLE_MODEL_COLUMNS.forEach((column, index) => {
    if (flags[index] !== '?') hardware[column] = flags[index] === 'Y';
  });
  return { name, hardware };
}
