/** Returns an error handler for a best-effort native call, whose caller continues without it. */
export function createFailureLogger(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed`, error);
}
