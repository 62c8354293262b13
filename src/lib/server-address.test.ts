import { createServerAddressSchema } from './server-address';

const productionSchema = createServerAddressSchema(false);

it.each([
  [' Https://Work.Test/ ', 'https://work.test'],
  ['work.test', 'https://work.test'],
  ['work.test:8443', 'https://work.test:8443'],
  ['https://work.test:443', 'https://work.test'],
  ['https://work.test/Crew/', 'https://work.test/Crew'],
  ['[fd00::1]:3000', 'https://[fd00::1]:3000'],
  ['work.test/health', 'https://work.test'],
  ['https://work.test/Crew/links/invitation#code=7K3M', 'https://work.test/Crew'],
])('normalizes "%s" to %s', (address, expected) => {
  expect(productionSchema.parse(address)).toBe(expected);
});

it.each([
  ['  ', "Enter your server's address"],
  ['Fernhill Studio', 'Enter an address like work.example.com'],
  ['kit@work.test', 'Enter an address like work.example.com'],
  ['https//work.test', 'Enter an address like work.example.com'],
  ['ftp://work.test', 'Enter an address like work.example.com'],
  ['work.test:port', 'Enter an address like work.example.com'],
  ['http://work.test', 'Roomstead needs a secure address, starting with https://'],
])('rejects "%s" with "%s"', (address, expectedMessage) => {
  expect(productionSchema.safeParse(address).error?.issues[0]?.message).toBe(expectedMessage);
});

it('accepts http when allowsPlainHttp is true', () => {
  expect(createServerAddressSchema(true).parse('http://localhost:3000/')).toBe('http://localhost:3000');
});
