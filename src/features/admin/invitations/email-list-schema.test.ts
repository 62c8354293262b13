import { emailListSchema } from './email-list-schema';

function getFirstMessage(text: string) {
  return emailListSchema.safeParse(text).error?.issues[0]?.message;
}

it.each([
  'kit@work.test, ana@work.test',
  'kit@work.test;ana@work.test.',
  'kit@work.test\r\n\tana@work.test\n',
  'Kit@Work.test kit@work.test mailto:ana@work.test',
  'Kit Vale <kit@work.test>, "Ruiz, Ana" <ana@work.test>',
  'kit@work.test Ana Ruiz <ana@work.test>',
])('reads two addresses from %j', (text) => {
  expect(emailListSchema.parse(text)).toEqual(['kit@work.test', 'ana@work.test']);
});

it('names the entry that is not an address', () => {
  expect(getFirstMessage('kit@work.test, ana.work.test')).toBe("“ana.work.test” isn't an email address");
});

it('rejects text without an address', () => {
  expect(getFirstMessage(' , ')).toBe('Enter at least one email');
});

it('rejects more than 100 addresses', () => {
  const text = Array.from({ length: 101 }, (_, index) => `user${index}@work.test`).join(',');

  expect(getFirstMessage(text)).toBe('Invite at most 100 people at a time');
});
