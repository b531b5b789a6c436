import { strFromU8, strToU8 } from 'fflate';
import type { ZodType } from 'zod';
import type { Refusal } from '../../types/transfer';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { RefusalError } from './refusals';

/** Throws `refusal` if `bytes` is not JSON in UTF-8. */
export function decodeJson(bytes: Uint8Array, refusal: Refusal): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(strFromU8(bytes).trim());
  } catch (error) {
    throw new RefusalError(refusal, `must be JSON in UTF-8 (${getErrorMessage(error)})`);
  }
}

export function encodeJson(json: unknown): Uint8Array {
  return strToU8(`${JSON.stringify(json, null, 2)}\n`);
}

/** Throws `refusal`, with the first invalid property as its detail, if `json` does not match `schema`. */
export function validateJson<Value>(json: unknown, schema: ZodType<Value>, refusal: Refusal): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RefusalError(refusal, [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}
