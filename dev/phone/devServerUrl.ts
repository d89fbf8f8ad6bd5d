const DEV_SERVER_PORT = 8080;

/** The development server runs on the machine from which Metro served `bundleUrl`. */
export function getDevServerUrl(bundleUrl: string): string {
  // Without Metro, an iPhone loads an embedded bundle from a file URL.
  const hostname = bundleUrl.startsWith('http') ? new URL(bundleUrl).hostname : 'localhost';
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
