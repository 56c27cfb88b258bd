// Gives a phone build its backend's address from API_URL. The web app uses the one that serves it.

function isHttpsOrigin(text) {
  if (!URL.canParse(text)) return false;
  const { protocol, href, origin } = new URL(text);
  return protocol === 'https:' && href === `${origin}/`;
}

module.exports = ({ config }) => {
  // The web build is a production build too, so the project's scripts mark it.
  if (process.env.WITHOUT_API_URL) return config;
  const apiUrl = process.env.API_URL;
  // Gradle and Xcode read this file on every build, as "production" unless it is a debug one.
  if (process.env.NODE_ENV === 'production' && !isHttpsOrigin(apiUrl)) {
    throw new Error(
      'A release build needs API_URL: your backend’s https address with no path, such as' +
        ' https://pitches.example.com. Set it in .env.production or in the environment.',
    );
  }
  return { ...config, extra: { apiUrl } };
};
