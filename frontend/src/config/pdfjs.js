/** Where the web build serves pdf.js. scripts/web/pdfjs.js fills this folder. */
export const PDFJS_HOME = '/pdfjs/';
