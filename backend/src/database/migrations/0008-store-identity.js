export async function identifyStore() {}
