import sharp from 'sharp';
import { formatDate, leftToRight } from '../../../rules/format.js';
import { money, typed } from './phrases.js';
import { typeset } from './typeset.js';

/** A PNG of a made-up bank's transfer receipt, for the demo data. */
export function drawSampleReceipt({ amount, paidOn, payerName, payTo, reference }) {
  const content = {
    amount: money(amount, 'ar'),
    rows: [
      ['من', typed(payerName)],
      ['إلى', typed(payTo.accountName)],
      ['حساب المستفيد', leftToRight(`${payTo.iban.slice(0, 4)} •••• •••• ${payTo.iban.slice(-4)}`)],
      ['تاريخ التحويل', formatDate(paidOn, 'ar')],
      ['الغرض', 'سداد إيجار'],
      ['الرقم المرجعي', typed(String(reference))],
    ],
  };
  const drawing = Buffer.from(typeset('sample-receipt', content, 'plainSvg'));
  return sharp(drawing, { density: 144 })
    .resize({ width: 900 })
    .png({ palette: true, effort: 1 })
    .toBuffer();
}
