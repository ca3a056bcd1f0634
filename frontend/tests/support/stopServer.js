module.exports = () => globalThis.demoServer?.stop()
