export async function seedCatalog() {}
