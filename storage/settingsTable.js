import { DEFAULT_SETTINGS } from "../constants/defaultSettings";
import { selectRows, upsertRows } from "./sqlStatements";

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS);
const TABLE = { columns: ["id", ...SETTING_NAMES], keyColumn: "id", name: "settings" };

/** Returns the stored settings, or null before the first write. */
export async function readSettings(connection) {
  const [row] = await selectRows(connection, TABLE, "id");

  if (!row) {
    return null;
  }

  return Object.fromEntries(SETTING_NAMES.map((name) => [name, decodeSetting(name, row[name])]));
}

/** Stores settings with changes applied, and returns the result. */
export async function writeSettings(connection, settings, changes = {}) {
  const nextSettings = { ...settings, ...changes };
  await upsertRows(connection, TABLE, [{ ...nextSettings, id: 1 }]);

  return nextSettings;
}

function decodeSetting(name, storedValue) {
  return typeof DEFAULT_SETTINGS[name] === "boolean" ? storedValue === 1 : storedValue;
}
