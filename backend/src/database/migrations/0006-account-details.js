export async function addAccountDetails() {}
