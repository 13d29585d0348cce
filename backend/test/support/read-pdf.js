import { PDFiumLibrary } from '@hyzyla/pdfium';

/** The text of each page, with direction marks dropped and all white space made one space. */
export async function readPdf(bytes) {
  const pdfium = await PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  const pages = [...document.pages()].map((page) =>
    page
      .getText()
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' '),
  );
  document.destroy();
  return pages;
}
