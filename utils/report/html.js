const ENTITIES = { '"': "&quot;", "&": "&amp;", "'": "&#39;", "<": "&lt;", ">": "&gt;" };

/**
 * A template tag that returns the fragment { markup }. Strings and numbers are escaped, fragments
 * are inserted unchanged, arrays are concatenated, and null is skipped.
 */
export function html(strings, ...values) {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}

function serializeValue(value) {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join("");
  }

  return value?.markup ?? String(value ?? "").replace(/["&'<>]/g, (match) => ENTITIES[match]);
}
