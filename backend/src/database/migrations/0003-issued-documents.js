export async function freezeDocuments() {}
