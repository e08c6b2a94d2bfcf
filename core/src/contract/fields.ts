import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

export const daySchema = z.iso.date('must be a date written YYYY-MM-DD');

export const webAddressSchema = z.string().regex(/^https?:\/\//i, 'must be an http(s) address');

export const countrySchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{2}$/, 'must be a two-letter country code')
  .toUpperCase();

/** Gives text the one spelling that it would have had without stray spaces or control codes. */
export function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function typedTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(tidyText).min(minLength).max(maxLength);
}

export const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
