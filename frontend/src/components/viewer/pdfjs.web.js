import { PDFJS_HOME as HOME } from '../../config/pdfjs';

let worker;
let failedLoads = 0;

async function loadLibrary() {
  try {
    // A browser remembers a failed import, so another try needs another address.
    const pdfjs = await import(/* @metro-ignore */ `${HOME}pdf.min.mjs?try=${failedLoads}`);
    pdfjs.GlobalWorkerOptions.workerSrc = `${HOME}pdf.worker.min.mjs`;
    worker ??= new pdfjs.PDFWorker();
    await worker.promise;
    return pdfjs;
  } catch (error) {
    failedLoads += 1;
    worker = undefined;
    throw error;
  }
}

/** Opens a PDF, fetching pdf.js on first use. Its scripting sandbox isn't shipped, so none runs. */
export async function openPdf(uri) {
  const [pdfjs, data] = await Promise.all([
    loadLibrary(),
    fetch(uri).then((file) => file.arrayBuffer()),
  ]);
  return pdfjs.getDocument({
    data,
    worker,
    isEvalSupported: false,
    wasmUrl: `${HOME}wasm/`,
    cMapUrl: `${HOME}cmaps/`,
    iccUrl: `${HOME}iccs/`,
    standardFontDataUrl: `${HOME}standard_fonts/`,
  }).promise;
}

/** A page's height over its width, as it is shown. */
export function shapeOf(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}
