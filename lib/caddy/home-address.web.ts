/** The server that this page came from. */
export function homeAddress(): string | undefined {
  return window.location.origin;
}
