// Jest's module loader. Loading every library again for each launch of the app would take a third of the phone tests.
const { default: Runtime } = require('jest-runtime');

/** These remember something of a launch, which a restart must forget. */
const STATEFUL = /node_modules[\\/](@sentry|@tanstack|expo-screen-capture|i18next)[\\/]/;

const outlastsRestart = (file) => file.includes('node_modules') && !STATEFUL.test(file);

module.exports = class extends Runtime {
  resetModules() {
    const kept = [...this._moduleRegistry].filter(([file]) => outlastsRestart(file));
    super.resetModules();
    for (const [file, loaded] of kept) this._moduleRegistry.set(file, loaded);
  }
};
