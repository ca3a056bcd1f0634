#!/usr/bin/env node
require("../dist/server/index.js")
