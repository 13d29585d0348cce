export const LOCALES = ['ar', 'en'];
export const ROLES = ['tenant', 'landlord'];
export const UNIT_TYPES = ['apartment', 'villa', 'shop', 'office'];
export const FREQUENCIES = ['monthly', 'quarterly', 'semiannual', 'annual'];
export const LAST_PERIODS = ['full', 'prorated'];
export const LEASE_STATUSES = ['pending', 'active', 'ended', 'terminated'];
export const INSTALLMENT_STATUSES = ['unpaid', 'pending_review', 'paid', 'cancelled'];
export const METHODS = ['bank_transfer', 'cash', 'cheque', 'ejar', 'other'];
export const SHORTFALLS = ['keep', 'waive'];
export const CONFIRMATION_STATUSES = [
  'under_review',
  'approved',
  'rejected',
  'withdrawn',
  'reversed',
];
export const CATEGORIES = ['plumbing', 'electrical', 'ac', 'appliance', 'other'];
export const PRIORITIES = ['low', 'normal', 'urgent'];
export const REQUEST_STATUSES = ['open', 'in_progress', 'resolved', 'closed', 'cancelled'];
export const DOCUMENT_TYPES = ['invoice', 'receipt_voucher', 'payment_voucher'];
export const OFFER_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'expired'];
export const NOTICE_KINDS = [
  'due_soon',
  'overdue',
  'payment_submitted',
  'payment_decision',
  'request_update',
  'lease_linked',
  'lease_update',
];
