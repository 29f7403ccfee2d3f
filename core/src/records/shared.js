import * as z from 'zod';
import { id, text } from '../fields.js';

/** For a field that may be left empty. A form's empty string is stored as null. */
export const orNull = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable()).default(null);

export const blankableText = (maxLength) => orNull(text(maxLength));
export const nameAr = blankableText(120);
export const imageUrl = orNull(z.string().regex(/^\/images\/[\w-]{1,64}$/, 'image_invalid'));
export const wholeNumber = (min, max) =>
  z.int('number_invalid').min(min, 'out_of_range').max(max, 'out_of_range');

export const listOf = (schema, maxLength, keyOf) =>
  z
    .array(schema)
    .max(maxLength, 'too_many')
    .refine((entries) => new Set(entries.map(keyOf)).size === entries.length, 'repeated');

export const idList = (maxLength) => listOf(id, maxLength, (each) => each);

/** The arguments of a `refine` that blames one field. */
export const blame = (field, code) => ({ path: [field], message: code });
