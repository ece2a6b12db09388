import { ErrorMessage } from "../ui";

const MESSAGES = {
  external: "The last backup couldn’t be written to your folder. Choose the folder again.",
  internal: "The last backup couldn’t be written. Check that your phone has some free space.",
};

/** failure is the backupFailure setting. */
export default function BackupFailureMessage({ failure }) {
  return <ErrorMessage message={MESSAGES[failure]} />;
}
