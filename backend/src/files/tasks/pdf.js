import { PDFiumLibrary } from '@hyzyla/pdfium';
import { limits } from '../../../../rules/limits.js';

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
