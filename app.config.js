module.exports = {
  name: 'Giftwink',
  slug: 'giftwink',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
};
