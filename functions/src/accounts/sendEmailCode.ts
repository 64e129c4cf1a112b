import { DAY_SECONDS, EMAIL_CODE_LIFETIME_MINUTES, sendEmailCodeContract } from '@wayleaf/domain';

import { getMailConfig, MAIL_SECRETS } from '../common/config';
import { enforceRateLimit } from '../common/rateLimit';
import { defineSignInCallable } from './defineSignInCallable';
import { createEmailCode } from './emailCodeStore';
import { hashIdentifier } from './hashIdentifier';

const HOURLY_ADDRESS_LIMIT = { maxCalls: 5, windowSeconds: 3600 };
const DAILY_ADDRESS_LIMIT = { maxCalls: 10, windowSeconds: DAY_SECONDS };

async function mailCode(email: string, code: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { SMTP_URL, MAIL_FROM } = getMailConfig();
  await createTransport(SMTP_URL).sendMail({
    from: MAIL_FROM,
    to: email,
    subject: `${code} is your Wayleaf code`,
    text: [
      `Your Wayleaf code is ${code}.`,
      `It works once, within ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  });
}

/** Never looks up the account, so neither the response nor its timing shows whether one exists. */
export const sendEmailCode = defineSignInCallable(
  sendEmailCodeContract,
  async ({ email }) => {
    const addressHash = hashIdentifier(email);
    await enforceRateLimit(addressHash, 'sendEmailCodeHourly', HOURLY_ADDRESS_LIMIT);
    await enforceRateLimit(addressHash, 'sendEmailCodeDaily', DAILY_ADDRESS_LIMIT);
    await mailCode(email, await createEmailCode(email));
    return {};
  },
  { secrets: MAIL_SECRETS },
);
