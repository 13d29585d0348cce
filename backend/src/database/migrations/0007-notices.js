export async function extendNotices() {}
