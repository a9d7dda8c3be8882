export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// The HTML standard's grammar for one address, with a dot required in the domain.
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

export function normalizeCode(text) {
  return text.replace(/\s/g, '');
}

/** Returns the message for an invalid normalised `email`, or null. */
export function findEmailFault(email) {
  if (email === '') {
    return 'Enter an e-mail address.';
  }
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? null : 'Enter an e-mail address like name@company.com.';
}

/** Returns the message for an invalid normalised `code`, or null. */
export function findCodeFault(code) {
  return CODE_PATTERN.test(code) ? null : `Enter the ${CODE_LENGTH} digits from the e-mail.`;
}
