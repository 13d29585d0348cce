export const fonts = { regular: 'PlexArabic', medium: 'PlexArabicMedium', bold: 'PlexArabicBold' };

// Line heights are generous: Android clips Arabic dots and descenders otherwise.
const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  display: face(fonts.bold, 28, 42),
  figure: face(fonts.bold, 22, 34),
  title: face(fonts.bold, 18, 28),
  heading: face(fonts.bold, 16, 26),
  body: face(fonts.regular, 15, 24),
  strong: face(fonts.medium, 15, 24),
  label: face(fonts.medium, 14, 22),
  caption: face(fonts.regular, 13, 20),
  note: face(fonts.regular, 12, 18),
  tag: face(fonts.medium, 12, 18),
};
