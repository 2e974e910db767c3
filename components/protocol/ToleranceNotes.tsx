import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, ListCard, Section, spacing, Text, TextButton, Touchable } from '../../design-system';
import { formatShortDate, toCalendarDate } from '../../domain/calendar';
import { getSubgroupTitle } from '../../domain/protocol/labels';
import type { ToleranceNote } from '../../domain/protocol/tolerance-note';
import type { Subgroup } from '../../domain/subgroups';
import { getToleranceNoteRoute } from '../../hooks/protocol/routes';
import { useToleranceNotesQuery } from '../../hooks/protocol/useToleranceNotes';
import { useToday } from '../../providers/NowProvider';
import { QueryView } from '../shared/QueryView';

function NoteRow({ note }: { note: ToleranceNote }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const dateText = formatShortDate(toCalendarDate(new Date(note.createdAt)), today);
  return (
    <Touchable
      onPress={() => router.push(getToleranceNoteRoute({ id: note.id }))}
      style={{ gap: spacing.xxs, paddingVertical: spacing.md }}
    >
      <Text numberOfLines={4}>{note.text}</Text>
      <Text variant="caption" color="secondary">
        {note.subgroup ? getSubgroupTitle(note.subgroup) : 'General'} · {dateText}
      </Text>
    </Touchable>
  );
}

function NoteList({ notes }: { notes: readonly ToleranceNote[] }): ReactElement {
  if (notes.length === 0) {
    return (
      <Card>
        <Text color="secondary">No notes yet. Write down what you learn about a food or an amount.</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} />
      ))}
    </ListCard>
  );
}

/** Lists the notes about `subgroup`, or all notes without it. */
export function ToleranceNotes({ subgroup }: { subgroup?: Subgroup }): ReactElement {
  const router = useRouter();
  const notesQuery = useToleranceNotesQuery();
  return (
    <Section
      title="Tolerance notes"
      accessory={
        <TextButton label="Add note" onPress={() => router.push(getToleranceNoteRoute({ subgroup }))} />
      }
    >
      <QueryView query={notesQuery}>
        {(notes) => (
          <NoteList notes={subgroup ? notes.filter((note) => note.subgroup === subgroup) : notes} />
        )}
      </QueryView>
    </Section>
  );
}
