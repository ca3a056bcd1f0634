const { createRequire } = require("node:module")
const { default: Runtime } = require("jest-runtime")

const isPackage = (name) => !/^(\.|\/|node:|@racefinder\/|@jest\/)/.test(name)

/**
 * Node itself loads the packages, once for each worker. Jest would load and compile them, the embedded database among them,
 * again for each file, and cannot require an ES module. Our own modules are still fresh in each file.
 */
module.exports = class extends Runtime {
  requireModuleOrMock(from, name) {
    return isPackage(name) ? createRequire(from)(name) : super.requireModuleOrMock(from, name)
  }
}
