import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { AppRoot } from '../providers/AppRoot';
import { replaceWithDemoDiary, type DemoDiaryOptions } from './demo-diary/demo-diary';
import { createDevServices } from './dev-services';
import { createFakeAlerts } from './fakes/alerts';
import { createFakeControls } from './fakes/controls';
import { BrowserPanelLayout, PhonePanelLayout } from './panel/PanelLayouts';
import { PreviewAlert } from './preview/PreviewAlert';
import './preview/preview.css';

const controls = createFakeControls();
const previewAlerts = createFakeAlerts();
const services = createDevServices(controls, previewAlerts);
const useLaunchCount = create<number>(() => 0);
const PanelLayout = Platform.OS === 'web' ? BrowserPanelLayout : PhonePanelLayout;

function restartApp(): void {
  useLaunchCount.setState((launchCount) => launchCount + 1, true);
}

async function loadDemoDiary(options?: Partial<DemoDiaryOptions>): Promise<void> {
  await replaceWithDemoDiary(services.database, { now: services.clock.getNow(), ...options });
  restartApp();
}

function DevRoot(): ReactElement {
  const launchCount = useLaunchCount();
  return (
    <PanelLayout controls={controls} onLoadDemoDiary={loadDemoDiary} onRestart={restartApp}>
      <AppRoot key={launchCount} services={services} />
      <PreviewAlert alerts={previewAlerts} />
    </PanelLayout>
  );
}

// Browser tests run in a phone-sized window, where the panel is hidden.
Object.assign(globalThis, { sixleafDev: { controls, services, loadDemoDiary, restartApp } });

registerRootComponent(DevRoot);
