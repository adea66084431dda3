// Finds each module once for a worker. Jest would search again at every use of an alias.
const resolve = require('react-native/jest/resolver');

const found = new Map();

module.exports = (name, options) => {
  const key = [name, options.basedir, options.extensions, options.conditions].join();
  if (!found.has(key)) found.set(key, resolve(name, options));
  return found.get(key);
};
