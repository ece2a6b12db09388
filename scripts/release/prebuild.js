const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { ROOT_DIRECTORY } = require("../directories");
const { runExpo } = require("../runExpo");

const INPUT_PATHS = ["app.json", "assets", "package.json", "plugins"];

/**
 * Runs `expo prebuild` on a copy of its inputs, so that the working tree is unchanged, and returns
 * the copy's directory. The directory is deleted when the process exits.
 */
function prebuildTemporaryProject() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lovage-prebuild-"));
  process.on("exit", () => fs.rmSync(projectDirectory, { recursive: true }));

  for (const inputPath of INPUT_PATHS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), {
      recursive: true,
    });
  }

  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction"
  );
  runExpo(projectDirectory, ["prebuild", "--no-install"]);

  return projectDirectory;
}

module.exports = { prebuildTemporaryProject };
