module.exports = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  version: require('../package.json').version,
  scheme: 'tuckaway',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/mark.png' },
};
