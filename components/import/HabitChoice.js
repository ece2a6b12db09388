import { ListGroup, ListRow, Screen, ThemedText, TitleBar } from "../ui";

export default function HabitChoice({ habits, onBack, onSelect }) {
  return (
    <Screen>
      <TitleBar onBack={onBack} title="Choose a habit" />
      <ThemedText color="secondaryText">
        This file is from Loop Habit Tracker. Which habit should become your check-ins?
      </ThemedText>
      <ListGroup>
        {habits.map((habit) => (
          <ListRow key={habit.position} onPress={() => onSelect(habit)} title={habit.name} />
        ))}
      </ListGroup>
    </Screen>
  );
}
