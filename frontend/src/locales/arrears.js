export const ar = {};

export const en = {};
