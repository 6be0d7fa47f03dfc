export async function seedPublicBikes() {}
