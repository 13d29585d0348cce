export {
  listPayments as listConfirmations,
  readPayment as readConfirmation,
} from './payment-view.js';
