module.exports = {
  name: 'Aksak (sample library)',
  slug: 'aksak-sample',
  scheme: 'aksak',
  version: require('../package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
