const DEV_API_PORT = 3000;

/** The `api` query parameter points the preview at another API, as the browser tests do. */
export const apiUrl =
  new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:${DEV_API_PORT}`;
