module.exports = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  scheme: 'tuckaway',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
};
