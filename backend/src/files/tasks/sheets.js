export { writePaymentsSheet } from '../../sheets/payments.js';
