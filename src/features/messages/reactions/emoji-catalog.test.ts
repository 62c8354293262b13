import { EMOJI_CATEGORIES, listCategoryEmojis, listSkinToneVariants, searchEmojis } from './emoji-catalog';

const VALID_EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');

const entries = EMOJI_CATEGORIES.flatMap(listCategoryEmojis);

it('lists only valid emoji', () => {
  const emojis = [...entries, ...entries.flatMap(listSkinToneVariants)].map(({ emoji }) => emoji);

  expect(emojis.filter((emoji) => !VALID_EMOJI_PATTERN.test(emoji))).toEqual([]);
});

it('includes the emoji of versions 13 to 15', () => {
  expect(entries.map(({ emoji }) => emoji)).toEqual(expect.arrayContaining(['🥲', '🫡', '🫶', '🩷']));
});

it('lists five skin tones for an emoji of two people', () => {
  const variants = searchEmojis('🤝')
    .filter(({ label }) => label === 'handshake')
    .flatMap(listSkinToneVariants);

  expect(variants.map(({ emoji }) => emoji)).toEqual(['🤝🏻', '🤝🏼', '🤝🏽', '🤝🏾', '🤝🏿']);
});

it('lists a match by name before an earlier match by keyword', () => {
  expect(searchEmojis('rocke')[0]?.emoji).toBe('🚀');
});

it('lists an exact name before an earlier name that contains it', () => {
  expect(searchEmojis('Star')[0]?.label).toBe('star');
});
