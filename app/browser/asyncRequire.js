// Metro compiles `import()` to a call of this module in the browser.
const load = require('expo/src/async-require/asyncRequireModule');

const { AppError } = require('@/domain/errors');

/** The build names the code that lazy chunks share here, in place of a script that would hold up the start. */
async function loadSharedCode() {
  const address = globalThis.document?.querySelector('meta[name="shared-code"]')?.content;
  if (address) await globalThis.__loadBundleAsync(address);
}

async function asyncRequire(...args) {
  try {
    await loadSharedCode();
    return await load(...args);
  } catch (error) {
    throw error.name === 'AsyncRequireError' ? new AppError('common.errors.notLoaded', {}, error) : error;
  }
}

module.exports = Object.assign(asyncRequire, load);
