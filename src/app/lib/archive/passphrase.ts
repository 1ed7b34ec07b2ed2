import * as z from 'zod';
import { because, textLength } from '../input';

const MIN_PASSPHRASE_LENGTH = 8;

/** Undoes what keyboards differ in: accents, curly quotes and outer spaces. */
export const normalizePassphrase = (typed: string): string =>
  typed.normalize('NFC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim();

export const passphraseRule = z
  .string()
  .refine(
    typed => textLength(normalizePassphrase(typed)) >= MIN_PASSPHRASE_LENGTH,
    because('passphraseTooShort')
  );

/** For the form that asks for a new passphrase twice. */
export const newPassphraseRules = z
  .object({ passphrase: passphraseRule, repeated: z.string() })
  .refine(
    ({ passphrase, repeated }) =>
      normalizePassphrase(passphrase) === normalizePassphrase(repeated),
    { ...because('passphrasesDiffer'), path: ['repeated'] }
  );
