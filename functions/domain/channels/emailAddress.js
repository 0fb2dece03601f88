import { z } from 'zod';

import { removeFormatCharacters } from '../input/endpoint.js';

const MAX_ADDRESS_LENGTH = 254;
const ADDRESS_PATTERN =
  /^[\w#$%&'*+/=?^{|}~-]+(\.[\w#$%&'*+/=?^{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/** Reduces "Ops <ops@example.com>" and "mailto:ops@example.com" to the address. */
function extractAddress(input) {
  return removeFormatCharacters(input)
    .trim()
    .toLowerCase()
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '');
}

export const emailAddressSchema = z
  .string()
  .overwrite(extractAddress)
  .min(1, 'Enter an email address')
  .max(MAX_ADDRESS_LENGTH, {
    error: `An address has at most ${MAX_ADDRESS_LENGTH} characters`,
    abort: true,
  })
  .refine(text => !/@.*[\s,;].*@/s.test(text), 'Add one address at a time')
  .regex(ADDRESS_PATTERN, 'Not a valid address. Use one like ops@example.com');
