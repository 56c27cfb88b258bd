/** In a browser the backend is the server that sent the page. */

export const serverUrl = () => window.location.origin;

export const redirectUri = () => `${serverUrl()}/signed-in`;
