export { RenderErrorScreen as ErrorBoundary } from '../components/app/RecoveryScreens';
export { RootLayout as default } from '../components/app/RootLayout';
