import * as z from 'zod';
import { UNIT_TYPES } from '../enums.js';
import { limits } from '../limits.js';
import { line, optional } from './fields.js';

export const newUnit = z.object({
  name: line(1, limits.nameLength),
  // A villa stands in no building.
  buildingName: optional(line(1, limits.nameLength)),
  city: line(1, limits.nameLength),
  type: z.enum(UNIT_TYPES),
});

export const unitChange = newUnit.partial();
