// A browser draws these itself, with no library to download.
export const Svg = 'svg';
export const Path = 'path';
