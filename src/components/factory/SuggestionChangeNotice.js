export function SuggestionChangeNotice() {
  return null;
}
