export async function splitPayments() {}
