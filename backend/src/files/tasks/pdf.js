import { PDFiumLibrary } from '@hyzyla/pdfium';
import { limits } from '../../../../rules/limits.js';
import { encodePicture, pictureSize } from './pictures.js';

const pdfium = await PDFiumLibrary.init();

export async function inspect(bytes) {
  let document;
  try {
    document = await pdfium.loadDocument(bytes);
  } catch (error) {
    return { refusal: /password/i.test(error.message) ? 'pdf_password' : 'file_damaged' };
  }
  try {
    const pages = document.getPageCount();
    if (pages > limits.pdfPages) return { refusal: 'pdf_pages' };
    // PDFium opens some broken files, and then reports that they have no pages.
    return pages > 0 ? { contentType: 'application/pdf' } : { refusal: 'file_damaged' };
  } finally {
    document.destroy();
  }
}

export async function drawPicture({ bytes, size }) {
  // An upload, which only counts pages, doesn't wait for this to load.
  const { default: sharp } = await import('sharp');
  const document = await pdfium.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const pixels = pictureSize({ width: originalWidth, height: originalHeight }, size);
    const { data } = await page.render({ ...pixels, scale: 1, renderFormFields: true });
    return await encodePicture(sharp(data, { raw: { ...pixels, channels: 4 } }), size);
  } finally {
    document.destroy();
  }
}
