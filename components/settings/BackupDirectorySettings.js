import { ListGroup, ListRow } from "../ui";

export default function BackupDirectorySettings({ directory: { choose, remove, uri } }) {
  return (
    <ListGroup title="A second copy">
      <ListRow
        icon="folder"
        onPress={choose}
        subtitle={
          uri
            ? getDirectoryName(uri)
            : "It gets each daily backup too, and keeps them if Lovage is removed"
        }
        title={uri ? "Backup folder" : "Choose a folder"}
      />
      {uri ? (
        <ListRow
          icon="close"
          onPress={remove}
          subtitle="The files in it stay"
          title="Stop using this folder"
        />
      ) : null}
    </ListGroup>
  );
}

// A local directory's URI ends like "tree/primary%3ADocuments%2FLovage/". Other providers use ids.
function getDirectoryName(uri) {
  if (!uri.startsWith("content://com.android.externalstorage.documents/")) {
    return "The folder you chose";
  }

  return decodeURIComponent(uri).split(/[:/]/).findLast(Boolean);
}
