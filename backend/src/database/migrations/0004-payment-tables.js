export async function addPaymentTables() {}
