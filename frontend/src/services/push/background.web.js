// A closed page runs nothing.
export async function pollInBackground() {}
