import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, Chip, IconButton, Row, Section, TallSheet, useGoBack } from '../../design-system';
import { MAX_NOTES_LENGTH } from '../../domain/meals/meal';
import { toleranceNoteFormSchema, type ToleranceNote } from '../../domain/protocol/tolerance-note';
import { SUBGROUP_LABELS, SUBGROUPS, subgroupSchema } from '../../domain/subgroups';
import {
  useDeleteToleranceNote,
  useSaveToleranceNote,
  useToleranceNotesQuery,
} from '../../hooks/protocol/useToleranceNotes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { FormTextField } from '../shared/FormFields';
import { QueryView } from '../shared/QueryView';

const TITLE = 'Tolerance note';

function ToleranceNoteForm({ notes }: { notes: readonly ToleranceNote[] }): ReactElement {
  const params = useLocalSearchParams<{ id?: string; subgroup?: string }>();
  const { clock, generateId } = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { mutate: saveNote, isPending } = useSaveToleranceNote();
  const { mutate: deleteNote } = useDeleteToleranceNote();

  const [initialNote] = useState<ToleranceNote>(
    () =>
      notes.find(({ id }) => id === params.id) ?? {
        id: generateId(),
        subgroup: subgroupSchema.safeParse(params.subgroup).data ?? null,
        text: '',
        createdAt: clock.getNow().getTime(),
      },
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(toleranceNoteFormSchema),
    defaultValues: { subgroup: initialNote.subgroup, text: initialNote.text },
  });
  const { field: subgroupField } = useController({ control, name: 'subgroup' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const isNew = initialNote.id !== params.id;

  function closeSheet(): void {
    allowLeaving();
    goBack();
  }

  function handleDeleted(): void {
    closeSheet();
    showToast({ message: 'Note deleted', action: { label: 'Undo', onPress: () => saveNote(initialNote) } });
  }

  const submitNote = handleSubmit((values) =>
    saveNote({ ...initialNote, ...values }, { onSuccess: closeSheet }),
  );
  return (
    <TallSheet
      title={TITLE}
      headerRight={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            label="Delete note"
            color="secondary"
            onPress={() => deleteNote(initialNote.id, { onSuccess: handleDeleted })}
          />
        )
      }
      footer={<Button label="Save note" isLoading={isPending} onPress={submitNote} />}
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="Half a glass of milk is fine with a meal"
        multiline
        autoFocus={isNew}
        maxLength={MAX_NOTES_LENGTH}
      />
      <Section title="About">
        <Row role="radiogroup" aria-label="Subgroup" gap="sm" wrap>
          {[null, ...SUBGROUPS].map((subgroup) => (
            <Chip
              key={subgroup ?? 'general'}
              role="radio"
              label={subgroup ? SUBGROUP_LABELS[subgroup] : 'General'}
              isSelected={subgroup === subgroupField.value}
              onPress={() => subgroupField.onChange(subgroup)}
            />
          ))}
        </Row>
      </Section>
    </TallSheet>
  );
}

/** Takes `id` to edit a note, or an optional `subgroup` for a new one. */
export function ToleranceNoteSheet(): ReactElement {
  const notesQuery = useToleranceNotesQuery();
  if (notesQuery.data) return <ToleranceNoteForm notes={notesQuery.data} />;
  return (
    <TallSheet title={TITLE}>
      <QueryView query={notesQuery}>{() => null}</QueryView>
    </TallSheet>
  );
}
