import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button, Chip, FieldError, ListCard, Row, TallSheet, useGoBack } from '../../design-system';
import { SYMPTOM_LABELS, SYMPTOM_TYPES, type Symptom } from '../../domain/symptoms/symptom';
import { createSymptoms, symptomFormSchema, type SymptomForm } from '../../domain/symptoms/symptom-form';
import { createTimestamp, getCalendarDate, isTooFarInFuture, timestampSchema } from '../../domain/timestamp';
import { useChangeSymptoms, useSymptomQuery } from '../../hooks/symptoms/useSymptoms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEntryTimeGetter } from '../../hooks/useSelectedDate';
import { useNow, useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { TimestampRow } from '../shared/DateTimeRow';
import { MissingRecordView } from '../shared/MissingRecordView';
import { NotesInput } from '../shared/NotesInput';
import { QueryView } from '../shared/QueryView';
import { useFirstLoadedData } from '../shared/useFirstLoadedData';
import { SeveritySlider } from './SeveritySlider';
import { StoolFormPicker } from './StoolFormPicker';

type SymptomTypes = SymptomForm['types'];

function SymptomTypeChips({
  value,
  onChange,
}: {
  value: SymptomTypes;
  onChange: (types: SymptomTypes) => void;
}): ReactElement {
  return (
    <Row gap="sm" wrap>
      {SYMPTOM_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={SYMPTOM_LABELS[type]}
          isSelected={value.includes(type)}
          onPress={() =>
            onChange(
              value.includes(type)
                ? value.filter((other) => other !== type)
                : [...value.filter((other) => other !== 'none'), type],
            )
          }
        />
      ))}
    </Row>
  );
}

interface SymptomEditorProps {
  defaultValues: SymptomForm;
  /** The stored symptom, when one is being edited. */
  editedSymptom?: Symptom;
}

function SymptomEditor({ defaultValues, editedSymptom }: SymptomEditorProps): ReactElement {
  const { alerts, generateId } = useServices();
  const now = useNow();
  const today = useToday();
  const goBack = useGoBack();
  const changeSymptoms = useChangeSymptoms();
  const [entryId] = useState(generateId);
  const { control, formState, handleSubmit, getValues } = useForm({
    resolver: zodResolver(symptomFormSchema),
    mode: 'onChange',
    defaultValues,
  });
  const [types, severity, occurredAt] = useWatch({ control, name: ['types', 'severity', 'occurredAt'] });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const isSubmitting = changeSymptoms.isPending || changeSymptoms.isSuccess;
  const isTimeValid = !isTooFarInFuture(occurredAt, now);

  function applyChange(next: Symptom[]): void {
    changeSymptoms.mutate(
      { previous: editedSymptom ? [editedSymptom] : [], next },
      {
        onSuccess: () => {
          allowLeaving();
          goBack();
        },
      },
    );
  }

  async function confirmDeletion(): Promise<void> {
    const request = {
      title: 'Delete this entry?',
      message: 'It will be removed from your diary.',
      confirmLabel: 'Delete',
    };
    if (await alerts.requestConfirmation({ ...request, isDestructive: true })) applyChange([]);
  }

  const saveButton = (
    <Button
      fill={Boolean(editedSymptom)}
      label="Save"
      isDisabled={!formState.isValid || !isTimeValid}
      isLoading={isSubmitting}
      onPress={handleSubmit((values) => applyChange(createSymptoms(entryId, values)))}
    />
  );

  return (
    <TallSheet
      title={editedSymptom ? 'Edit symptom' : 'Log symptom'}
      footer={
        editedSymptom ? (
          <Row gap="sm">
            <Button
              fill
              variant="destructive"
              label="Delete"
              isDisabled={isSubmitting}
              onPress={confirmDeletion}
            />
            {saveButton}
          </Row>
        ) : (
          <>
            {saveButton}
            <Button
              variant="text"
              label={getCalendarDate(occurredAt) === today ? 'No symptoms today' : 'No symptoms that day'}
              isDisabled={isSubmitting || !isTimeValid || types.length > 0 || Boolean(severity)}
              onPress={() =>
                applyChange(createSymptoms(entryId, { ...getValues(), types: ['none'], severity: 0 }))
              }
            />
          </>
        )
      }
    >
      <Controller
        control={control}
        name="types"
        render={({ field }) => <SymptomTypeChips value={field.value} onChange={field.onChange} />}
      />
      <FieldError
        message={types.length === 0 && severity !== null ? 'Choose at least one symptom' : undefined}
      />
      {!types.includes('none') && (
        <Controller
          control={control}
          name="severity"
          render={({ field }) => <SeveritySlider value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="stoolForm"
        render={({ field }) => <StoolFormPicker value={field.value} onChange={field.onChange} />}
      />
      <ListCard>
        <Controller
          control={control}
          name="occurredAt"
          render={({ field }) => <TimestampRow value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="notes"
          render={({ field }) => <NotesInput value={field.value} onChangeText={field.onChange} />}
        />
      </ListCard>
    </TallSheet>
  );
}

/** `atEpochMs` sets the time of the entry, which is otherwise the current time of day on the day in view. */
function NewSymptomSheet({ atEpochMs }: { atEpochMs: number | undefined }): ReactElement {
  const getEntryTime = useEntryTimeGetter();
  const [occurredAt] = useState(() =>
    atEpochMs === undefined ? getEntryTime() : createTimestamp(new Date(atEpochMs)),
  );
  return (
    <SymptomEditor defaultValues={{ types: [], severity: null, occurredAt, stoolForm: null, notes: '' }} />
  );
}

function StoredSymptomSheet({ symptomId }: { symptomId: string }): ReactElement {
  const symptomQuery = useSymptomQuery(symptomId);
  const symptom = useFirstLoadedData(symptomQuery.data);

  if (symptom) {
    const { id, type, ...fields } = symptom;
    return <SymptomEditor editedSymptom={symptom} defaultValues={{ ...fields, types: [type] }} />;
  }
  return (
    <TallSheet title="Edit symptom">
      <QueryView query={symptomQuery}>
        {() => (
          <MissingRecordView
            icon="chart-bubble"
            title="Entry not found"
            message="It may have been deleted."
          />
        )}
      </QueryView>
    </TallSheet>
  );
}

export function SymptomSheet(): ReactElement {
  const { id, at } = useLocalSearchParams<{ id?: string; at?: string }>();
  if (id) return <StoredSymptomSheet symptomId={id} />;
  return <NewSymptomSheet atEpochMs={timestampSchema.shape.epochMs.safeParse(Number(at)).data} />;
}
