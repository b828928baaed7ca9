import AsyncStorage from "@react-native-async-storage/async-storage";

import { clipboard } from "./clipboard.js";
import { files } from "./files.js";
import { picker } from "./picker.js";
import { randomBytes } from "./random.js";
import { sharing } from "./sharing.js";

/** @type {import("../state/index.js").Services} */
export const deviceServices = {
  keyValue: AsyncStorage,
  randomBytes,
  clipboard,
  files,
  picker,
  sharing,
};
