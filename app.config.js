// Gives a phone build its default backend from API_URL. The web app uses the one that serves it.

function isHttpsOrigin(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, href, origin } = new URL(text);
  return protocol === 'https:' && href === `${origin}/`;
}

function defaultServer({ LAN_API_URL, API_URL, NODE_ENV }) {
  // `npm run phone` serves a production bundle too, but with its own backend on plain HTTP.
  if (LAN_API_URL) return LAN_API_URL;
  // Gradle and Xcode read this file on every build, as "production" unless it is a debug one.
  if (API_URL && NODE_ENV === 'production' && !isHttpsOrigin(API_URL)) {
    throw new Error(
      'In a release build, API_URL must be an https address with no path, such as' +
        ' https://pitches.example.com. Without it, the app asks for one at sign-in.',
    );
  }
  return API_URL;
}

module.exports = ({ config }) => {
  // The web build is a production build too, so the project's scripts mark it.
  if (process.env.WITHOUT_API_URL) return config;
  return { ...config, extra: { ...config.extra, apiUrl: defaultServer(process.env) } };
};
