// A phone build takes its backend's address from API_URL. The web app uses the one that serves it.
module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.API_URL } });
