export function createErrorResponse(status, code) {
  return Response.json({ error: { code, message: code } }, { status });
}
