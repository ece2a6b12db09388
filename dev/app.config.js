const { expo } = require("../app.json");

const { experiments, name, orientation, scheme, slug, userInterfaceStyle, version } = expo;

// Icons and config plugins are left out: only a native build, made from app.json, applies them.
module.exports = {
  experiments,
  extra: { router: { sitemap: false } },
  name,
  orientation,
  platforms: [...expo.platforms, "web"],
  scheme,
  slug,
  userInterfaceStyle,
  version,
  web: { bundler: "metro", output: "single" },
};
