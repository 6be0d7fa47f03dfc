export async function seedArticles() {}
