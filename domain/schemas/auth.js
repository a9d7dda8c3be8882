import { z } from 'zod';
import { findCodeFault, findEmailFault, normalizeCode, normalizeEmail } from '../signIn.js';

/** Wraps a rule from signIn.js, which the sign-in screen uses without loading Zod. */
function createRuleSchema(normalize, findFault) {
  return z
    .string(findFault(''))
    .overwrite(normalize)
    .refine(text => findFault(text) === null, { error: issue => findFault(issue.input) });
}

export const emailSchema = createRuleSchema(normalizeEmail, findEmailFault).meta({
  format: 'email',
});

export const signInCodeSchema = createRuleSchema(normalizeCode, findCodeFault);
