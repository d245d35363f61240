/** SCAFFOLD: returns a function that runs `action` with access, and opens the paywall without. */
export function useAccessGuard(): (action: () => unknown) => void {
  return (action) => void action();
}
