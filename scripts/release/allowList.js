/** Returns a message for each name that is in only one of actualNames and allowedNames. */
function compareWithAllowList(label, actualNames, allowedNames) {
  const unexpectedNames = actualNames.filter((name) => !allowedNames.includes(name));
  const missingNames = allowedNames.filter((name) => !actualNames.includes(name));

  return [
    ...unexpectedNames.map((name) => `unexpected ${label} ${name}`),
    ...missingNames.map((name) => `missing ${label} ${name}`),
  ];
}

module.exports = { compareWithAllowList };
