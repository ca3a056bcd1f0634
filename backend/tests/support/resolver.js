const path = require("node:path")
const { buildSync } = require("esbuild")
const { existsSync, renameSync, statSync } = require("node:fs")

// Node can require() these ES modules and jest cannot, so jest is given a CommonJS copy.
const ES_MODULES_ONLY = new Set(["openid-client", "web-push", "oauth2-mock-server", "p-limit"])

module.exports = (request, options) => {
  if (!ES_MODULES_ONLY.has(request)) return options.defaultResolver(request, options)
  const entry = require.resolve(request, { paths: [options.basedir] })
  const copy = path.join(__dirname, "../../../node_modules/.cache/commonjs", `${request}-${statSync(entry).mtimeMs}.cjs`)
  if (!existsSync(copy)) {
    const draft = `${copy}.${process.pid}`
    buildSync({ entryPoints: [entry], outfile: draft, bundle: true, platform: "node", format: "cjs", logLevel: "error" })
    renameSync(draft, copy)
  }
  return copy
}
