import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createApp } from "./src/App.js";
import { deviceServices } from "./src/device/index.js";

preventAutoHideAsync();
registerRootComponent(createApp(deviceServices));
