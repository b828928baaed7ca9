export { OutputScreen as default } from "../screens/output/OutputScreen.js";
