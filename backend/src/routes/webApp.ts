import { readFile } from "node:fs/promises"
import path from "node:path"
import { Router } from "express"
import serveCompressed from "express-static-gzip"
import type { Deps } from "../core/deps"
import { notFound } from "../core/errors"

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./

/** Serves the web build. Any other page is the app's shell, which routes in the browser. */
export const createWebAppRouter = ({ settings }: Deps): Router => Router()
  .use(serveCompressed(settings.WEB_DIR, {
    index: false,
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      index: false,
      redirect: false,
      setHeaders: (response, file) => response.setHeader("Cache-Control", NAMED_BY_CONTENT.test(file) ? "public, max-age=31536000, immutable" : "no-cache"),
    },
  }))
  .get("/{*page}", async (request, response) => {
    if (/^\/(_expo|assets)\//.test(request.path)) throw notFound("file")
    response.set("Cache-Control", "no-cache").type("html").send(await readFile(path.join(settings.WEB_DIR, "index.html")))
  })
