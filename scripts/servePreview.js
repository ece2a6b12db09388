// Usage: node scripts/servePreview.js PORT
// Serves the output of `npm run preview:build` on the loopback interface.
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");

const { PREVIEW_DIRECTORY } = require("./directories");

if (!fs.existsSync(path.join(PREVIEW_DIRECTORY, "index.html"))) {
  console.error(`${PREVIEW_DIRECTORY} has no index.html. Run "npm run preview:build" first.`);
  process.exit(1);
}

const port = Number(process.argv[2]);
const handleRequest = sirv(PREVIEW_DIRECTORY, { etag: true, single: true });
http.createServer(handleRequest).listen(port, "127.0.0.1");
