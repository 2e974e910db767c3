import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, radius, Row, Screen, StateView } from '../../design-system';
import type { StateMessage } from './capture-messages';

export interface StateAction {
  label: string;
  onPress: () => void;
}

export function SecondaryActions({ actions }: { actions: StateAction[] }): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" fill {...action} />
      ))}
    </Row>
  );
}

interface CaptureStateScreenProps {
  screenTitle: string;
  state: StateMessage;
  photoUri?: string | null;
  /** Shown under the message. */
  inlineAction?: StateAction;
  primaryAction?: StateAction;
  /** Up to two, shown side by side. */
  secondaryActions?: StateAction[];
  onBack?: () => void;
}

/** A whole screen for one state of a logging method, with its ways forward at the bottom. */
export function CaptureStateScreen({
  screenTitle,
  state,
  photoUri,
  inlineAction,
  primaryAction,
  secondaryActions = [],
  onBack,
}: CaptureStateScreenProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(state.title), [state.title]);

  const footer = (
    <>
      {primaryAction && <Button {...primaryAction} />}
      {secondaryActions.length > 0 && <SecondaryActions actions={secondaryActions} />}
    </>
  );

  return (
    <Screen title={screenTitle} onBack={onBack} footer={footer}>
      {photoUri ? (
        <View style={styles.photoFrame}>
          <Image
            source={photoUri}
            accessible
            accessibilityLabel="Photo of the meal"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : null}
      <StateView {...state}>{inlineAction && <Button variant="text" {...inlineAction} />}</StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoFrame: { flexGrow: 4, minHeight: 72, maxHeight: 300, borderRadius: radius.card, overflow: 'hidden' },
});
