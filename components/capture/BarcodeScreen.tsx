import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { LoadingView, Screen, Text } from '../../design-system';
import { createFoodPortion } from '../../domain/meals/draft';
import { listLookupCodes, type BarcodeInput } from '../../domain/products/barcode';
import { useCameraPermission } from '../../hooks/capture/useCameraPermission';
import { useCancellableRequest } from '../../hooks/capture/useCancellableRequest';
import { getManualSearchRoute, useCaptureNavigation } from '../../hooks/capture/useCaptureNavigation';
import { useMealAnalyzer } from '../../hooks/capture/useMealAnalyzer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { BarcodeEntryScreen } from './BarcodeEntryScreen';
import { CameraDeniedScreen } from './CameraDeniedScreen';
import {
  addQueueExplanation,
  canQueueAfter,
  describeFailure,
  EMPTY_RESULT_MESSAGES,
  PROGRESS_MESSAGES,
} from './capture-messages';
import { CaptureStateScreen, SecondaryActions, type StateAction } from './CaptureStateScreen';
import { Viewfinder } from './Viewfinder';

const SCREEN_TITLE = 'Barcode';

interface ScanScreenProps {
  alternatives: StateAction[];
  onScan: (input: BarcodeInput) => void;
}

/** Reports one scan for each time that it is mounted. */
function ScanScreen({ alternatives, onScan }: ScanScreenProps): ReactElement {
  const { haptics } = useServices();
  const { isGranted, requestAgain } = useCameraPermission();
  const isOnline = useIsOnline();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(input: BarcodeInput): void {
    if (hasScannedRef.current || listLookupCodes(input).length === 0) return;
    hasScannedRef.current = true;
    haptics.playFeedback('success');
    onScan(input);
  }

  if (isGranted === false) {
    return (
      <CameraDeniedScreen
        screenTitle={SCREEN_TITLE}
        purpose="scan a barcode"
        alternatives={alternatives}
        onGranted={requestAgain}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={{
          icon: 'camera-off-outline',
          title: 'The camera did not start',
          message: 'Another app may be using it.',
        }}
        primaryAction={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
        secondaryActions={alternatives}
      />
    );
  }

  return (
    <Screen title={SCREEN_TITLE} footer={<SecondaryActions actions={alternatives} />}>
      {isGranted ? (
        <Viewfinder onScan={handleScan} onError={() => setHasCameraFailed(true)} />
      ) : (
        <LoadingView />
      )}
      <Text variant="caption" color="secondary" align="center">
        {isOnline === false
          ? 'Offline. Products you scanned before still work.'
          : 'The number is looked up in Open Food Facts and USDA.'}
      </Text>
    </Screen>
  );
}

export function BarcodeScreen(): ReactElement {
  const router = useRouter();
  const showToast = useShowToast();
  const { reviewMeal, reviewQueuedMeal, openManualSearch } = useCaptureNavigation();
  const { lookUpProduct } = useMealAnalyzer();
  /** Null while the scanner is in use. */
  const [typedBarcode, setTypedBarcode] = useState<string | null>(null);

  const lookup = useCancellableRequest({
    runRequest: lookUpProduct,
    onSuccess(result) {
      if (result.status === 'found') {
        reviewMeal({ method: 'barcode', items: [createFoodPortion(result.food, result.food.refServingG)] });
        return;
      }
      showToast({ message: 'Product not found. Search for a similar food.' });
      // Pushed, so that going back offers another scan.
      router.push(getManualSearchRoute(result.name));
    },
  });

  const { input, result, error } = lookup;
  const productName = result?.status === 'notFound' ? result.name : null;
  const manualAction = { label: 'Add manually', onPress: () => openManualSearch(productName) };

  function lookUpTypedBarcode(barcode: string): void {
    setTypedBarcode(barcode);
    lookup.start({ barcode });
  }

  if (!input && typedBarcode !== null) {
    return (
      <BarcodeEntryScreen
        initialBarcode={typedBarcode}
        onSubmit={lookUpTypedBarcode}
        onBack={() => setTypedBarcode(null)}
      />
    );
  }
  if (!input) {
    const typeAction = { label: 'Type the code', onPress: () => setTypedBarcode('') };
    return <ScanScreen alternatives={[typeAction, manualAction]} onScan={lookup.start} />;
  }
  if (error && canQueueAfter(error)) {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={addQueueExplanation(describeFailure(error, 'barcode'), 'barcode')}
        onBack={lookup.reset}
        primaryAction={{
          label: 'Save for later',
          onPress: () => reviewQueuedMeal({ kind: 'barcode', ...input }, { method: 'barcode' }),
        }}
        secondaryActions={[{ label: 'Try again', onPress: () => lookup.start(input) }, manualAction]}
      />
    );
  }
  if (error || result?.status === 'notFound') {
    return (
      <CaptureStateScreen
        screenTitle={SCREEN_TITLE}
        state={error ? describeFailure(error, 'barcode') : EMPTY_RESULT_MESSAGES.barcode}
        primaryAction={manualAction}
        secondaryActions={[{ label: 'Try another code', onPress: lookup.reset }]}
      />
    );
  }
  return (
    <CaptureStateScreen
      screenTitle={SCREEN_TITLE}
      state={PROGRESS_MESSAGES.barcode}
      secondaryActions={[{ label: 'Cancel', onPress: lookup.reset }]}
    />
  );
}
