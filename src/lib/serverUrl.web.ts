/** In a browser the backend is the server that sent the page. */

export const canChooseServer = false;
export const serverUrl = () => window.location.origin;
export const defaultServer = serverUrl;
export const chooseServer = async () => {};

export const redirectUri = () => `${serverUrl()}/signed-in`;
