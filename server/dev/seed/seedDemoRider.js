export async function seedDemoRider() {}
