import { CODE_LIFETIME_MINUTES } from '@shelfhand/domain/signIn.js';

const VALIDITY = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
const DISCLAIMER = 'If you did not ask for it, you can ignore this e-mail.';

/** The code stays out of the subject, which lock screens and mail logs display. */
export function buildSignInMail(email, code) {
  return {
    to: { address: email },
    subject: 'Your Shelfhand sign-in code',
    headers: { 'Auto-Submitted': 'auto-generated' },
    text: `Your Shelfhand sign-in code is ${code}\n\n${VALIDITY}\n${DISCLAIMER}\n`,
    html: `<div style="font-family: system-ui, sans-serif; font-size: 16px; line-height: 1.5">
  <p>Your Shelfhand sign-in code is</p>
  <p style="font-size: 34px; font-weight: 700; letter-spacing: 6px; margin: 0">${code}</p>
  <p>${VALIDITY}<br>${DISCLAIMER}</p>
</div>`,
  };
}
