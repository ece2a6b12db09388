import {
  Button,
  Card,
  IconDisc,
  IllustratedMessage,
  Screen,
  TitleBar,
  useAnnouncement,
} from "../ui";

export default function ImportErrorScreen({ fileName, message, onBack, onPickFile }) {
  useAnnouncement(message);

  return (
    <Screen
      footer={<Button label="Choose another file" onPress={onPickFile} />}
      footnote="Nothing on this phone has changed."
    >
      <TitleBar onBack={onBack} title="Import" />
      <Card>
        <IllustratedMessage
          illustration={
            <IconDisc
              backgroundColor="challengingContainer"
              color="challengingText"
              name="fileQuestion"
            />
          }
          message={message}
          title={`${fileName} can’t be imported`}
        />
      </Card>
    </Screen>
  );
}
