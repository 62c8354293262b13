import type { SampleConversation } from './conversation.js';
import type { SampleUsers } from './people.js';

export async function seedHiringMessages(
  conversation: SampleConversation,
  { maya, tom, amara }: SampleUsers,
): Promise<void> {
  conversation.setDaysAgo(2, 17, 5);
  await conversation.sendText(amara, "Both portfolios were strong. I'd like a second conversation with each.");
  await conversation.sendText(maya, 'Agreed. Please write your scores down before we compare notes.');
  conversation.setMinutesAgo(51);
  await conversation.sendText(tom, 'Scorecards are in Files');
  await conversation.markReadForAllMembers();
}

export async function seedJonasMessages(conversation: SampleConversation, { maya, jonas }: SampleUsers): Promise<void> {
  conversation.setMinutesAgo(17);
  await conversation.sendText(jonas, 'The buttons lost their colour in the dark theme. Any idea why?');
  await conversation.sendText(maya, 'We renamed `accent` to `primary` in the new tokens.');
  await conversation.sendText(jonas, 'Ah, of course.');
  await conversation.sendText(jonas, 'Thanks, that fixed it 🙌');
}

export async function seedAmaraMessages(conversation: SampleConversation, { maya, amara }: SampleUsers): Promise<void> {
  conversation.setDaysAgo(5, 11, 30);
  await conversation.sendText(amara, 'Do you have half an hour today for the interview guide?');
  await conversation.sendText(maya, 'See you at two');
  await conversation.markReadForAllMembers();
}

export async function seedGroupDirectMessages(
  conversation: SampleConversation,
  { jonas, priya, tom }: SampleUsers,
): Promise<void> {
  conversation.setDaysAgo(1, 10, 15);
  await conversation.sendText(jonas, 'Maya has been here five years on Friday. Cake?');
  await conversation.sendText(priya, 'Lemon. I know a bakery.');
  await conversation.sendText(tom, "I'll pass a card around.");
}

export async function seedLaunchMessages(conversation: SampleConversation, users: SampleUsers): Promise<void> {
  const { maya, jonas, amara, lena, sofia } = users;

  conversation.setDaysAgo(3, 9, 35);
  await conversation.sendText(amara, 'The audit asks for a contrast of 4.5:1 on all body text.');
  await conversation.sendText(jonas, 'We can check that in CI once the tokens are merged.');
  await conversation.sendText(sofia, 'I need the store screenshots two weeks before the launch.');
  conversation.setDaysAgo(1, 16, 8);
  await conversation.sendText(lena, '@maya the press kit is ready for you');
  await conversation.sendText(maya, 'Read it twice and changed nothing.');
  const approval = await conversation.sendText(lena, 'Press kit is approved');
  await conversation.addReactions(approval, '❤️', [sofia, amara]);
  await conversation.markReadForAllMembers();
}

export async function seedEscalationMessages(
  conversation: SampleConversation,
  { tom, kenji, sofia }: SampleUsers,
): Promise<void> {
  conversation.setDaysAgo(5, 14, 20);
  const report = await conversation.sendText(sofia, 'Case 4182: a customer was charged twice after a timeout.');
  await conversation.sendText(kenji, 'The retry had no idempotency key. The fix will be in 2.14.', report);
  await conversation.sendText(sofia, "I've refunded them and explained.", report);
  await conversation.sendText(tom, 'Closed the billing case');
  await conversation.markReadForAllMembers();
}
