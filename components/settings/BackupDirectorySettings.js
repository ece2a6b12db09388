import { ListGroup, ListRow } from "../ui";

export default function BackupDirectorySettings({ directory: { choose, name, remove, uri } }) {
  return (
    <ListGroup title="A second copy">
      <ListRow
        icon="folder"
        onPress={choose}
        subtitle={
          uri
            ? (name ?? "The folder you chose")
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
