const DEV_SERVER_PORT = 8787;

/** Returns the address of the API server on the machine that serves the bundle from `host`. */
export function getDevServerUrl(host: string): string {
  return `http://${new URL(`http://${host}`).hostname}:${DEV_SERVER_PORT}`;
}
