import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Screen, TextField } from '../../design-system';
import { barcodeFieldSchema } from '../../domain/products/barcode';

const formSchema = z.object({ barcode: barcodeFieldSchema });

interface BarcodeEntryScreenProps {
  initialBarcode: string;
  onSubmit: (barcode: string) => void;
  onBack: () => void;
}

export function BarcodeEntryScreen({
  initialBarcode,
  onSubmit,
  onBack,
}: BarcodeEntryScreenProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { barcode: initialBarcode },
  });
  const submitForm = handleSubmit(({ barcode }) => onSubmit(barcode));

  return (
    <Screen title="Type the code" onBack={onBack} footer={<Button label="Look up" onPress={submitForm} />}>
      <Controller
        control={control}
        name="barcode"
        render={({ field, fieldState }) => (
          <TextField
            label="Barcode number"
            hint="Include every digit printed under the bars."
            variant="heading"
            inputMode="numeric"
            autoFocus
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            error={fieldState.error?.message}
          />
        )}
      />
    </Screen>
  );
}
