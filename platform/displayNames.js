// File.name is the last segment of the URI. In an Android content URI that is a document id, such
// as "msf:1042" in Downloads. expo-file-system reads display names only in copy() and info().

import { Directory } from "expo-file-system";
import { MAX_IMPORT_BYTES } from "../constants/limits";
import { getTemporaryDirectory } from "./temporaryDirectory";

const DEVICE_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/";
const FALLBACK_DISPLAY_NAME = "Your file";

/** Resolves to the name that the system picker showed for file. */
export async function readDisplayName(file) {
  if (!hasContentUri(file)) {
    return file.name;
  }

  if (file.size > MAX_IMPORT_BYTES) {
    return FALLBACK_DISPLAY_NAME;
  }

  return readNameOfCopy(file).catch(() => FALLBACK_DISPLAY_NAME);
}

/** Returns the name of the picked directory at uri, or null when its provider uses opaque ids. */
export function getDirectoryName(uri) {
  if (!uri.startsWith(DEVICE_STORAGE_URI_PREFIX)) {
    return null;
  }

  // The URI ends like "tree/primary%3ADocuments%2FLovage/".
  return decodeURIComponent(uri).split(/[:/]/).findLast(Boolean);
}

/** Returns { entry, name } for each file and subdirectory whose display name is known. */
export function listNamedEntries(directory) {
  if (!hasContentUri(directory)) {
    return directory.list().map((entry) => ({ entry, name: entry.name }));
  }

  // These document ids are "volume:path", which avoids info() and its walk of the whole tree.
  if (directory.uri.startsWith(DEVICE_STORAGE_URI_PREFIX)) {
    return directory.list().map((entry) => ({ entry, name: entry.name.split(":").at(-1) }));
  }

  return listProviderEntries(directory);
}

function hasContentUri({ uri }) {
  return uri.startsWith("content://");
}

// Only the name is used: copy() writes an empty file when the provider streams through a pipe.
async function readNameOfCopy(file) {
  const directory = new Directory(getTemporaryDirectory(), "picked");
  directory.create({ idempotent: true, intermediates: true });

  try {
    await file.copy(directory);

    return directory.list()[0].name;
  } finally {
    directory.delete();
  }
}

// Names and entries come from separate queries and are paired by index. A wrong pair could delete
// another file, so none is returned unless the listing is the same before and after info().
function listProviderEntries(directory) {
  const entries = directory.list();
  const names = directory.info().files;

  if (names?.length !== entries.length || joinUris(directory.list()) !== joinUris(entries)) {
    return [];
  }

  return entries.map((entry, index) => ({ entry, name: names[index] }));
}

function joinUris(entries) {
  return entries.map(({ uri }) => uri).join("\n");
}
