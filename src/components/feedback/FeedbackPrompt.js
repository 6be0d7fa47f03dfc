export function FeedbackPrompt() {
  return null;
}
