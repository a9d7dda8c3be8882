import nodemailer from 'nodemailer';

// Below the app's 15 s request timeout, so that the user is told that mail is the cause.
const SMTP_TIMEOUT_MS = 6000;

/** Returns the mail interface: `sendMail({to, subject, text, html})` over the SMTP server. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: message => transport.sendMail({ ...message, from: mailFrom }),
  };
}
