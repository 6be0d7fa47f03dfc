export function PhotoProvider({ children }) {
  return children;
}
