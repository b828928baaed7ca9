export { RecoveryScreen as ErrorBoundary } from "../screens/shell/RecoveryScreen.js";
export { RootLayout as default } from "../screens/shell/RootLayout.js";
