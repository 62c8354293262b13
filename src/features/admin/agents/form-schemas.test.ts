import { modelFormSchema } from './form-schemas';

const { baseUrl, maxContextTokens } = modelFormSchema.shape;

it.each([
  ['gpu.test:11434', 'http://gpu.test:11434/v1'],
  [' Http://GPU.test:8080/ ', 'http://gpu.test:8080/v1'],
  ['models.test', 'https://models.test/v1'],
  ['https://models.test/Team/v1/chat/completions', 'https://models.test/Team/v1'],
  ['[::1]:8000', 'http://[::1]:8000/v1'],
])('reads the model address "%s" as %s', (address, expectedUrl) => {
  expect(baseUrl.parse(address)).toBe(expectedUrl);
});

it.each(['', 'my server', 'ftp://models.test', 'https://user:secret@models.test'])(
  'rejects the model address "%s"',
  (address) => {
    expect(baseUrl.safeParse(address).success).toBe(false);
  },
);

it.each(['32768', '32,768', '32 768', '32.768'])('reads the context size "%s"', (text) => {
  expect(maxContextTokens.parse(text)).toBe(32_768);
});
