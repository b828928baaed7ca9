import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App.js";
import { deviceServices } from "./src/device/index.js";

function PhoneApp() {
  return <App services={deviceServices} />;
}

preventAutoHideAsync();
registerRootComponent(PhoneApp);
