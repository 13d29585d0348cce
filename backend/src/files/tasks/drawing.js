export { drawDocument } from '../../pdf/document.js';
export { drawOffer } from '../../pdf/offer.js';
export { drawSampleReceipt } from '../../pdf/sample-receipt.js';
export { drawStatement } from '../../pdf/statement.js';
