import { z } from 'zod';

import { emailSchema } from '../../../lib/account-schemas';

const MAX_EMAIL_COUNT = 100;
// A mail app copies a recipient as `Kit Vale <kit@work.test>` or `"Vale, Kit" <kit@work.test>`.
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"\s*|[^,;\n<>@]*)<([^<>]*)>/g;

function splitEmails(text: string): string[] {
  const tokens = text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(/[\s,;]+/);
  const emails = tokens.map((token) => token.toLowerCase().replace(/^mailto:|\.$/g, ''));
  return [...new Set(emails)].filter((email) => email !== '');
}

/** Parses pasted text into distinct email addresses, and names the first entry that is not one. */
export const emailListSchema = z
  .string()
  .transform(splitEmails)
  .pipe(
    z
      .array(z.string())
      .min(1, 'Enter at least one email')
      .max(MAX_EMAIL_COUNT, `Invite at most ${MAX_EMAIL_COUNT} people at a time`),
  )
  .superRefine((emails, context) => {
    const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
    if (invalidEmail) context.addIssue(`“${invalidEmail}” isn't an email address`);
  });
