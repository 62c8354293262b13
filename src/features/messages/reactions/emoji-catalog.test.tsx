import { listCategoryEmojis, listSkinToneVariants, searchEmojis } from './emoji-catalog';

const VALID_EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');

it('forms a valid emoji for every skin tone variant', () => {
  const variants = listCategoryEmojis('people_body')
    .filter((entry) => entry.toneEnabled)
    .flatMap(listSkinToneVariants);

  expect(variants.filter(({ emoji }) => !VALID_EMOJI_PATTERN.test(emoji))).toEqual([]);
});

it('lists a match by name before an earlier match by keyword', () => {
  expect(searchEmojis('rocket')[0]?.emoji).toBe('🚀');
});
