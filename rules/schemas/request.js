import * as z from 'zod';
import { CATEGORIES, PRIORITIES, REQUEST_STATUSES } from '../enums.js';
import { limits } from '../limits.js';
import { filePath, id, paragraphs } from './fields.js';

export const newRequest = z.object({
  unitId: id,
  category: z.enum(CATEGORIES),
  description: paragraphs(10, limits.descriptionLength),
  priority: z.enum(PRIORITIES),
  photoPaths: z.array(filePath).max(limits.requestPhotos, 'too_many_photos').default([]),
});

export const requestMove = z.object({ status: z.enum(REQUEST_STATUSES) });

export const newComment = z.object({ body: paragraphs(1, limits.descriptionLength) });
