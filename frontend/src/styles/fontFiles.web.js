export const ICON_FONT = 'RentalIcons';

// The page itself asks for the fonts, beside the script: see scripts/web/fonts.js.
export const fontFiles = {};
