import { TagList } from "../../components/tags";
import { Button, Screen, ThemedText, TitleBar, usePopRoute } from "../../components/ui";
import { openTagForm } from "../../hooks/navigation";
import { useTagsViewModel } from "../../hooks/tags/useTagsViewModel";

export default function TagsRoute() {
  const { hiddenTags, visibleTags } = useTagsViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar
        action={<Button icon="plus" isPill label="Add" onPress={() => openTagForm({})} />}
        onBack={popRoute}
        title="Tags"
      />
      <ThemedText color="secondaryText">Tap a tag to rename or hide it.</ThemedText>
      <TagList onOpenTag={openTag} tags={visibleTags} />
      <TagList onOpenTag={openTag} tags={hiddenTags} title="Hidden" />
    </Screen>
  );
}

function openTag(tagId) {
  openTagForm({ tagId });
}
