import { z } from 'zod';

// These limits match the server's. Each message appears under its field.

const MAX_NAME_LENGTH = 80;
const USERNAME_PATTERN = /^[\p{L}\p{N}]([\p{L}\p{M}\p{N}._-]*[\p{L}\p{M}\p{N}])?$/u;

export const PASSWORD_HINT = 'At least 10 characters';

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.html5Email, 'Enter an email like name@example.com');

export const usernameSchema = z
  .string()
  .trim()
  .overwrite((username) => username.replace(/^@/, ''))
  .min(1, 'Enter a username')
  .max(40, 'Use at most 40 characters')
  .regex(USERNAME_PATTERN, 'Use letters and digits, with only . _ or - between them')
  .refine((username) => username.toLowerCase() !== 'all', '@all mentions everyone, so choose another username');

export const newPasswordSchema = z
  .string()
  .min(10, 'Use at least 10 characters')
  .max(256, 'Use at most 256 characters');
