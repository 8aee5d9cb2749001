const rootPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// Paths that Metro neither crawls nor watches. Of server/, the app bundles only src/domain and decimal.js.
module.exports = [
  'build/',
  'android/(app/)?build/',
  'ios/(Pods|build)/',
  'server/(dist|build)/',
  'server/node_modules/(?!decimal\\.js(/|$))',
].map(pattern => new RegExp(`^${rootPattern}/${pattern}`));
